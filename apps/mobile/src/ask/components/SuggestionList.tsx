import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Icon, spacing, Text, Touchable } from '../../design';

interface SuggestionListProps {
  questions: string[];
  onAsk: (question: string) => void;
}

export function SuggestionList({ questions, onAsk }: SuggestionListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {questions.map(question => (
        <Touchable
          key={question}
          accessibilityHint="Asks this question"
          onPress={() => onAsk(question)}
          style={styles.row}
        >
          <Icon name="arrow-right-bottom" size={18} color="primary" />
          <Text variant="bodySmall" style={styles.question}>
            {question}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { alignSelf: 'stretch' },
  row: {
    alignItems: 'center',
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
}));
