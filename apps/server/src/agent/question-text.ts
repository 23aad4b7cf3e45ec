import type { Message } from '../database/entities/index.js';

/**
 * Returns what a message asks of the member or their agent. Mentions that address it are dropped;
 * a mention of another person is part of the question and becomes their name.
 */
export function getQuestionText(
  { body, mentions }: Pick<Message, 'body' | 'mentions'>,
  memberId: string
): string {
  const longestFirst = mentions.toSorted((left, right) => right.text.length - left.text.length);
  let question = body;
  for (const { userId, isAgent, text } of longestFirst) {
    const replacement = isAgent || userId === memberId ? '' : text.replace(/^@/, '');
    question = question.split(text).join(replacement);
  }
  return question.replace(/^[\s,:]+/, '').trim();
}
