import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchMatch } from '../../api/api.generated';
import { ROW_PADDING, spacing, Text, Touchable } from '../../design';
import { describeCitation } from '../citations';
import { sliceRangedText, type RangedText } from '../textRanges';
import { MarkedText } from './MarkedText';

const MAX_LEAD_LENGTH = 60;

interface SearchMatchRowProps {
  match: SearchMatch;
  onPress: () => void;
}

export function SearchMatchRow({ match, onPress }: SearchMatchRowProps): ReactElement {
  return (
    <Touchable accessibilityHint="Opens the transcript" onPress={onPress} style={styles.row}>
      <MarkedText {...createSnippet(match)} hasHighlight variant="bodySmall" numberOfLines={3} />
      <Text variant="detail" color="textSecondary" numberOfLines={1}>
        {describeCitation(match, false)}
      </Text>
    </Touchable>
  );
}

/** Cuts the start of a long segment at a space, so that its first match stays in view. */
function createSnippet({ quote, highlights }: SearchMatch): RangedText {
  const matchStart = highlights[0]?.start ?? 0;
  if (matchStart <= MAX_LEAD_LENGTH) return { text: quote, ranges: highlights };
  const spaceIndex = quote.lastIndexOf(' ', matchStart - MAX_LEAD_LENGTH / 2);
  const cutIndex = spaceIndex >= matchStart - MAX_LEAD_LENGTH ? spaceIndex : matchStart - 1;
  const { text, ranges } = sliceRangedText({ text: quote, ranges: highlights }, cutIndex);
  return { text: `…${text.slice(1)}`, ranges };
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: ROW_PADDING, paddingVertical: spacing.md },
});
