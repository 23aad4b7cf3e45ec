import type { ReactElement } from 'react';
import { Linking, StyleSheet, type AccessibilityActionEvent } from 'react-native';

import type { Mention } from '../../api/api.generated';
import {
  MIN_TOUCH_SIZE,
  Touchable,
  useErrorToast,
  useTheme,
  useToast,
  type SoftColorName,
} from '../../design';
import { useDependencies } from '../../state/hooks';
import { splitAtLinks } from '../links';
import type { RowPosition } from '../messageRows';
import { MessageText } from './MessageText';

export const BUBBLE_RADIUS = 18;
const JOINED_RADIUS = 6;

interface MessageBubbleProps extends Omit<RowPosition, 'separator'> {
  body: string;
  mentions?: readonly Mention[];
  /** For screen readers. */
  senderName: string;
  color: SoftColorName | 'own';
  onPress?: () => void;
}

/** A typed message. A long press copies it. */
export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { body, mentions = [], senderName, color, isFirstInGroup, isLastInGroup, onPress } = props;
  const { colors, softColors } = useTheme();
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const showError = useErrorToast();
  const linkActions = splitAtLinks(body)
    .filter(part => part.isLink)
    .map(({ text: url }) => ({ name: url, label: `Open ${url}` }));
  const isOwn = color === 'own';
  const { background, foreground } = isOwn
    ? { background: colors.primaryContainer, foreground: colors.primary }
    : softColors[color];

  function copyBody(): void {
    clipboard.writeText(body);
    showToast({ message: 'Copied', icon: 'check' });
  }

  function openLink(url: string): void {
    Linking.openURL(url).catch(showError);
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'copy') copyBody();
    else openLink(actionName);
  }

  return (
    <Touchable
      aria-label={`${senderName}: ${body}`}
      accessibilityActions={[{ name: 'copy', label: 'Copy' }, ...linkActions]}
      onAccessibilityAction={runAccessibilityAction}
      onLongPress={copyBody}
      onPress={onPress}
      style={[
        styles.bubble,
        { backgroundColor: background },
        !isFirstInGroup && (isOwn ? styles.joinedTopRight : styles.joinedTopLeft),
        !isLastInGroup && (isOwn ? styles.joinedBottomRight : styles.joinedBottomLeft),
      ]}
    >
      <MessageText
        body={body}
        mentions={mentions}
        accentColor={foreground}
        onOpenLink={openLink}
        onLongPress={copyBody}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: BUBBLE_RADIUS,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  joinedTopLeft: { borderTopLeftRadius: JOINED_RADIUS },
  joinedTopRight: { borderTopRightRadius: JOINED_RADIUS },
  joinedBottomLeft: { borderBottomLeftRadius: JOINED_RADIUS },
  joinedBottomRight: { borderBottomRightRadius: JOINED_RADIUS },
});
