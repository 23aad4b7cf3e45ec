import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, Text } from '../../design';

export function QuestionBubble({ question }: { question: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text variant="bodySmall">{question}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    backgroundColor: colors.primaryContainer,
    borderRadius: 18,
    marginVertical: spacing.md,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
}));
