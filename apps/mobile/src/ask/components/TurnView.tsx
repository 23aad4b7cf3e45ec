import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRateAskTurnMutation, type AskTurn } from '../../api/api.generated';
import { spacing, Text } from '../../design';
import { AnswerView } from './AnswerView';
import { QuestionBubble } from './QuestionBubble';
import { ScopeLabel } from './ScopeLabel';

interface TurnViewProps {
  turn: AskTurn;
  /** Set on the first turn of a day. Answers say "today", so they need their date. */
  dayLabel: string | null;
  hasScopeLabel: boolean;
}

export const TurnView = memo(function TurnView({
  turn,
  dayLabel,
  hasScopeLabel,
}: TurnViewProps): ReactElement {
  const [rateTurn] = useRateAskTurnMutation();
  return (
    <>
      {dayLabel !== null && (
        <Text variant="detail" color="textSecondary" align="center" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <QuestionBubble question={turn.question} />
      {hasScopeLabel && <ScopeLabel turn={turn} />}
      <AnswerView
        text={turn.answer}
        details={turn}
        onRate={rating => rateTurn({ id: turn.id, ratingChange: { rating } }).unwrap()}
      />
    </>
  );
});

const styles = StyleSheet.create({
  day: { marginTop: spacing.md },
});
