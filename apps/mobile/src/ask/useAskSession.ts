import { DateTime } from 'luxon';
import { useMemo } from 'react';

import { useAskQuestionMutation, type AskTurn } from '../api/api.generated';
import { usePagedList, type PagedList } from '../api/paging';
import { useListAskTurnPagesInfiniteQuery } from './askApi';
import type { AskTarget } from './askTarget';

export interface PendingQuestion {
  question: string;
  /** Undefined while the request is pending. */
  error: unknown;
}

export interface AskSession {
  history: PagedList<AskTurn>;
  pending: PendingQuestion | null;
  /** The turn that the last `askQuestion` call created. */
  answeredTurnId: string | undefined;
  askQuestion: (question: string) => void;
  discardPending: () => void;
}

/** The history of a target, and the question being asked about it. */
export function useAskSession(target: AskTarget): AskSession {
  const { workspaceId, scopeId } = target;
  const list = usePagedList(useListAskTurnPagesInfiniteQuery({ workspaceId, scopeId }));
  const [sendQuestion, request] = useAskQuestionMutation();
  const sentQuestion = request.originalArgs?.newQuestion;
  const isForTarget = sentQuestion?.workspaceId === workspaceId && sentQuestion.scopeId === scopeId;
  const answeredTurn = isForTarget ? request.data : undefined;
  const storedTurns = list.currentData;

  // The new turn shows at once, before the history has been refetched.
  const turns = useMemo(() => {
    const isMissing = answeredTurn && !storedTurns?.some(turn => turn.id === answeredTurn.id);
    return isMissing ? [answeredTurn, ...(storedTurns ?? [])] : storedTurns;
  }, [answeredTurn, storedTurns]);

  function askQuestion(question: string): void {
    const timeZone = DateTime.local().zoneName;
    void sendQuestion({
      newQuestion: { ...target, question, timeZone, previousTurnId: turns?.[0]?.id },
    });
  }

  const isPending = isForTarget && (request.isLoading || request.isError);
  return {
    history: { ...list, currentData: isPending ? (turns ?? []) : turns },
    pending: isPending ? { question: sentQuestion.question, error: request.error } : null,
    answeredTurnId: answeredTurn?.id,
    askQuestion,
    discardPending: request.reset,
  };
}
