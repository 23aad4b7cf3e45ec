import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ListRenderItemInfo } from 'react-native';

import type { AskTurn } from '../../api/api.generated';
import { formatDay } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import type { AskSession } from '../useAskSession';
import { PagedList, type PagedListHandle } from './PagedList';
import { PendingTurn } from './PendingTurn';
import { SuggestionList } from './SuggestionList';
import { TurnView } from './TurnView';

interface AskHistoryProps {
  /** Newest first. */
  turns: AskTurn[];
  session: AskSession;
}

export function AskHistory({ turns, session }: AskHistoryProps): ReactElement {
  const { history, pending, answeredTurnId, askQuestion, discardPending } = session;
  const listRef = useRef<PagedListHandle>(null);
  const revealedTurnId = useRef<string>(undefined);
  const todayMs = useTodayMs();
  const pendingQuestion = pending?.question;

  useEffect(() => {
    if (pendingQuestion !== undefined) listRef.current?.scrollToNewest();
  }, [pendingQuestion]);

  function revealNewAnswer(turn: AskTurn, height: number): void {
    if (turn.id !== answeredTurnId || turn.id === revealedTurnId.current) return;
    revealedTurnId.current = turn.id;
    listRef.current?.revealNewest(height);
    AccessibilityInfo.announceForAccessibility(turn.answer);
  }

  function renderTurn({ item: turn, index }: ListRenderItemInfo<AskTurn>): ReactElement {
    const [day = null, olderDay] = turns
      .slice(index, index + 2)
      .map(({ createdAt }) => formatDay(createdAt, todayMs));
    return (
      <View onLayout={({ nativeEvent }) => revealNewAnswer(turn, nativeEvent.layout.height)}>
        <TurnView turn={turn} dayLabel={day === olderDay ? null : day} />
        {index === 0 && !pending && (
          <SuggestionList questions={turn.suggestions} onAsk={askQuestion} />
        )}
      </View>
    );
  }

  return (
    <PagedList
      ref={listRef}
      label="Questions and answers"
      items={turns}
      getKey={turn => turn.id}
      renderItem={renderTurn}
      countsAsNew={turn => turn.id !== answeredTurnId}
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
