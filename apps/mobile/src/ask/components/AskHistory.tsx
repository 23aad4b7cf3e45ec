import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ListRenderItemInfo } from 'react-native';

import type { AskTurn } from '../../api/api.generated';
import { formatDay, InvertedList, type InvertedListHandle } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import type { AskTarget } from '../askTarget';
import type { AskSession } from '../useAskSession';
import { FollowUps } from './FollowUps';
import { PendingTurn } from './PendingTurn';
import { TurnView } from './TurnView';

interface AskHistoryProps {
  /** Newest first. */
  turns: AskTurn[];
  target: AskTarget;
  session: AskSession;
  onWidenScope: (question: string) => void;
}

export function AskHistory({
  turns,
  target,
  session,
  onWidenScope,
}: AskHistoryProps): ReactElement {
  const { history, pending, answeredTurnId, askQuestion, discardPending } = session;
  const listRef = useRef<InvertedListHandle>(null);
  const revealedTurnId = useRef<string>(undefined);
  const todayMs = useTodayMs();
  const pendingQuestion = pending?.question;

  useEffect(() => {
    if (pendingQuestion !== undefined) listRef.current?.scrollToNewest();
  }, [pendingQuestion]);

  function revealNewAnswer(turn: AskTurn, height: number): void {
    if (turn.id !== answeredTurnId || turn.id === revealedTurnId.current) return;
    revealedTurnId.current = turn.id;
    listRef.current?.scrollToNewestTop(height);
    AccessibilityInfo.announceForAccessibility(turn.answer);
  }

  function renderTurn({ item: turn, index }: ListRenderItemInfo<AskTurn>): ReactElement {
    const [day = null, olderDay] = turns
      .slice(index, index + 2)
      .map(({ createdAt }) => formatDay(createdAt, todayMs));
    return (
      <View onLayout={({ nativeEvent }) => revealNewAnswer(turn, nativeEvent.layout.height)}>
        <TurnView
          turn={turn}
          dayLabel={day === olderDay ? null : day}
          hasScopeLabel={turn.scope !== target.scope}
        />
        {index === 0 && !pending && (
          <FollowUps turn={turn} target={target} onAsk={askQuestion} onWidenScope={onWidenScope} />
        )}
      </View>
    );
  }

  return (
    <InvertedList
      ref={listRef}
      label="Questions and answers"
      items={turns}
      getKey={turn => turn.id}
      renderItem={renderTurn}
      countsAsNew={turn => turn.id !== answeredTurnId}
      initialItemCount={8}
      hasOlder={history.hasMore}
      isLoadingOlder={history.isLoadingMore}
      onLoadOlder={history.loadMore}
      footer={
        pending && (
          <PendingTurn
            {...pending}
            onRetry={() => askQuestion(pending.question)}
            onDiscard={discardPending}
          />
        )
      }
    />
  );
}
