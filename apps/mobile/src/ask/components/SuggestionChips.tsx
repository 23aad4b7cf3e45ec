import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListAskSuggestionsQuery } from '../../api/api.generated';
import { Chip, ChipRow, spacing } from '../../design';
import type { AskTarget } from '../askTarget';

interface SuggestionChipsProps {
  target: AskTarget;
}

/** One row of suggested questions, above an `AskComposer`. Each opens Ask. */
export function SuggestionChips({ target }: SuggestionChipsProps): ReactElement | null {
  const navigation = useNavigation();
  const questions = useListAskSuggestionsQuery(target).currentData?.suggestions ?? [];
  const { scope, scopeId } = target;

  if (questions.length === 0) return null;
  return (
    <ChipRow style={styles.row}>
      {questions.map(question => (
        <Chip
          key={question}
          label={question}
          onPress={() => navigation.navigate('Ask', { scope, scopeId, question })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
