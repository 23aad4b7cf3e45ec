import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Mention } from '../../api/api.generated';
import { Text } from '../../design';
import { splitAtLinks } from '../links';
import { splitAtMentions } from '../mentions/mentionText';

interface MessageTextProps {
  body: string;
  mentions: readonly Mention[];
  /** The colour of mentions and links. */
  accentColor: string;
  onOpenLink: (url: string) => void;
  onLongPress: () => void;
}

export function MessageText({
  body,
  mentions,
  accentColor,
  onOpenLink,
  onLongPress,
}: MessageTextProps): ReactElement {
  const accentStyle = { color: accentColor };

  function renderMentions(text: string): ReactNode {
    return splitAtMentions(text, mentions).map((part, index) =>
      part.isMention ? (
        <Text key={index} weight="semibold" style={accentStyle}>
          {part.text}
        </Text>
      ) : (
        part.text
      )
    );
  }

  return (
    <Text>
      {splitAtLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            onPress={() => onOpenLink(text)}
            onLongPress={onLongPress}
            style={[styles.link, accentStyle]}
          >
            {text}
          </Text>
        ) : (
          renderMentions(text)
        )
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
