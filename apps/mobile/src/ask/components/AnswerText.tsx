import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, type TextVariant } from '../../design';
import { sliceRangedText, type RangedText } from '../textRanges';
import { MarkedText } from './MarkedText';

const LINE_PATTERN = /^([•*-] )?.+$/gm;

interface AnswerTextProps extends RangedText {
  variant: TextVariant;
}

/** Sets an answer's paragraphs apart, and gives its list items a hanging indent. */
export function AnswerText({ variant, ...answer }: AnswerTextProps): ReactElement {
  return (
    <View style={styles.lines}>
      {[...answer.text.matchAll(LINE_PATTERN)].map(({ 0: line, 1: bullet = '', index }) => (
        <View key={index} style={[styles.line, index > 0 && bullet === '' && styles.paragraph]}>
          {bullet !== '' && (
            <Text aria-hidden variant={variant} color="primary">
              •
            </Text>
          )}
          <MarkedText
            {...sliceRangedText(answer, index + bullet.length, index + line.length)}
            variant={variant}
            style={styles.text}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  paragraph: { marginTop: spacing.xs },
  text: { flexShrink: 1 },
});
