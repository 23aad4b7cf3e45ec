import {
  CASES_DIRECTORY,
  readConversations,
  type LabelledConversation,
} from '../summarization/labelled-conversations.js';
import heldOutQuestions from './case-questions/held-out.json' with { type: 'json' };
import trainQuestions from './case-questions/train.json' with { type: 'json' };

/** The evidence's segment indexes by conversation id and question; none means unanswerable. */
type CaseQuestions = Record<string, Record<string, number[]>>;

/** Returns the summarization cases that have model-labelled questions, with those questions. */
export function readCases(split: 'train' | 'held-out'): LabelledConversation[] {
  const questionsById: CaseQuestions = split === 'train' ? trainQuestions : heldOutQuestions;
  return readConversations(CASES_DIRECTORY, split).flatMap(conversation => {
    const questions = Object.entries(questionsById[conversation.id] ?? {}).map(
      ([question, segmentIndexes]) => ({
        question,
        segmentIndexes,
        answer: segmentIndexes.length > 0 ? '' : null,
      })
    );
    return questions.length > 0 ? [{ ...conversation, expected: { questions } }] : [];
  });
}
