import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { isVerb, measureOverlap, type Token } from '../text/tokens.js';
import { condenseStatement } from '../wording/statements.js';

/** An elliptical answer gets the subject of its question as a label: "Fleet size: 45 vehicles". */
export function findQuestionTopic(
  conversation: Conversation,
  sentence: Sentence,
  statement: Token[]
): Token[] {
  const [question] = getPreceding(conversation, sentence, 1);
  if (!question?.isQuestion) return [];
  const questionTokens = condenseStatement(conversation, question.tokens);
  const isElliptical = !statement.some(isVerb) || findNounPhrases(statement).length === 0;
  const [topic] = findNounPhrases(questionTokens);
  if (!topic || measureOverlap(topic.tokens, statement) > 0) return [];
  const namesTopicOnly = questionTokens[1]?.word === 'about' && topic.head.tag === 'NOUN';
  return isElliptical || namesTopicOnly
    ? [...topic.tokens.slice(0, -1), { ...topic.head, punctuation: ':' }]
    : [];
}

/** Turns "tickets, we have sold 110" into "tickets: we have sold 110". */
export function labelFrontedTopic(note: Token[]): Token[] {
  const [topic] = findNounPhrases(note);
  if (topic?.start !== 0) return note;
  const isFronted = note[topic.end - 1]?.punctuation === ',' && note[topic.end]?.word === 'we';
  return isFronted ? note.with(topic.end - 1, { ...topic.head, punctuation: ':' }) : note;
}
