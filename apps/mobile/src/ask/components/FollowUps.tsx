import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListAskSuggestionsQuery, type AskTurn } from '../../api/api.generated';
import { Button, spacing } from '../../design';
import type { AskTarget } from '../askTarget';
import { SuggestionList } from './SuggestionList';

interface FollowUpsProps {
  turn: AskTurn;
  target: AskTarget;
  onAsk: (question: string) => void;
  /** Asks `question` of the whole workspace. */
  onWidenScope: (question: string) => void;
}

/** The turn's own suggestions or, when it has none, those of `target`. */
export function FollowUps({ turn, target, onAsk, onWidenScope }: FollowUpsProps): ReactElement {
  const { scope, suggestions } = turn;
  const { currentData } = useListAskSuggestionsQuery(suggestions.length === 0 ? target : skipToken);
  const questions = currentData?.suggestions ?? suggestions;

  return (
    <>
      {turn.answerStatus === 'not_found' && scope !== 'all' && (
        <Button
          variant="tonal"
          size="small"
          icon="layers-outline"
          label="Look in all conversations"
          onPress={() => onWidenScope(turn.question)}
          style={styles.button}
        />
      )}
      <SuggestionList
        questions={questions.filter(question => question !== turn.question)}
        onAsk={onAsk}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: spacing.sm },
});
