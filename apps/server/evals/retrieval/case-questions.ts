import {
  CASES_DIRECTORY,
  readConversations,
  type LabelledConversation,
} from '../summarization/labelled-conversations.js';
import heldOutQuestions from './case-questions/held-out.json' with { type: 'json' };
import trainQuestions from './case-questions/train.json' with { type: 'json' };
import typedTrainQuestions from './case-questions/typed-train.json' with { type: 'json' };

/** The evidence's segment indexes by conversation id and question; none means unanswerable. */
type CaseQuestions = Record<string, Record<string, number[]>>;

/** Returns the summarization cases that have model-labelled questions, with those questions. */
export function readCases(split: 'train' | 'held-out'): LabelledConversation[] {
  const questionsById = split === 'train' ? trainQuestions : heldOutQuestions;
  return readConversations(CASES_DIRECTORY, split)
    .filter(conversation => conversation.id in questionsById)
    .map(conversation => addQuestions(conversation, questionsById));
}

/** Returns the typed set's train split, with further model-labelled questions. */
export function readTypedTrainSet(dataDirectory: string): LabelledConversation[] {
  return readConversations(dataDirectory, 'typed', 'train').map(conversation =>
    addQuestions(conversation, typedTrainQuestions)
  );
}

function addQuestions(
  conversation: LabelledConversation,
  questionsById: CaseQuestions
): LabelledConversation {
  const addedQuestions = Object.entries(questionsById[conversation.id] ?? {}).map(
    ([question, segmentIndexes]) => ({
      question,
      segmentIndexes,
      answer: segmentIndexes.length > 0 ? '' : null,
    })
  );
  const questions = [...(conversation.expected.questions ?? []), ...addedQuestions];
  return { ...conversation, expected: { questions } };
}
