import type { AnswerDraft } from '../citations/answer-store.js';
import { NOT_FOUND_TEXT } from '../citations/answer.constants.js';
import type { Dependencies } from '../dependencies.js';
import type { RetrievalScope } from '../retrieval/retrieval-scope.js';

export interface AnswerRequest extends RetrievalScope {
  question: string;
  /** The asker's IANA time zone. */
  timeZone: string;
  /** The answer that `question` may follow up on. */
  previousAnswerId?: string | null;
}

/** May call the language model, so it must run outside a transaction. */
export function answerQuestion(
  _dependencies: Dependencies,
  { workspaceId, access, question }: AnswerRequest
): Promise<AnswerDraft> {
  return Promise.resolve({
    workspaceId,
    access,
    text: NOT_FOUND_TEXT,
    emphasis: [],
    citations: [],
    suggestions: [],
    isQuestion: question.includes('?'),
    query: {
      intent: 'lookup',
      answerType: 'any',
      terms: [],
      subject: null,
      startedRange: null,
      dueRange: null,
      isOpenEnded: false,
    },
  });
}
