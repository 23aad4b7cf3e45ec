import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, type TextVariant } from '../../design';
import { sliceRangedText, type RangedText } from '../textRanges';
import { MarkedText } from './MarkedText';

const LINE_PATTERN = /^([•*-] )?.+$/gm;

interface AnswerLine extends RangedText {
  isListItem: boolean;
}

interface AnswerTextProps extends RangedText {
  variant: TextVariant;
}

/** Spaces an answer's paragraphs, and gives its list items a hanging indent. */
export function AnswerText({ variant, ...answer }: AnswerTextProps): ReactElement {
  return (
    <View style={styles.lines}>
      {splitLines(answer).map(({ isListItem, ...line }, index) => (
        <View key={index} style={[styles.line, index > 0 && !isListItem && styles.paragraph]}>
          {isListItem && (
            <Text aria-hidden variant={variant} color="primary">
              •
            </Text>
          )}
          <MarkedText {...line} variant={variant} style={styles.text} />
        </View>
      ))}
    </View>
  );
}

/** Returns the non-empty lines, without their bullets. */
function splitLines(answer: RangedText): AnswerLine[] {
  return [...answer.text.matchAll(LINE_PATTERN)].map(match => {
    const [line, bullet = ''] = match;
    const content = sliceRangedText(answer, match.index + bullet.length, match.index + line.length);
    return { ...content, isListItem: bullet !== '' };
  });
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  paragraph: { marginTop: spacing.xs },
  text: { flexShrink: 1 },
});
