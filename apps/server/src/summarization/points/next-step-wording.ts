import type { ExtractedCommitment } from '../commitments/extract-commitments.js';
import { WEEKDAYS } from '../cues/grammar-cues.js';
import { getName } from '../text/addressees.js';
import type { Conversation } from '../text/conversation.js';
import { isListed } from '../text/phrases.js';
import { createToken, measureOverlap, toMidSentenceCase, type Token } from '../text/tokens.js';

/** Words a commitment as a point in the third person: "Dana will send their figures on Friday". */
export function composeNextStep(
  conversation: Conversation,
  { owner, task, deadline }: ExtractedCommitment
): Token[] {
  const name = getName(conversation, owner);
  const subject = name ? [createToken(name, 'PROPN'), createToken('will', 'AUX')] : [];
  const action = task.map(token => ({
    ...token,
    text: token.text === 'my' || token.text === 'our' ? 'their' : token.text,
    punctuation: token === task.at(-1) ? '' : token.punctuation,
  }));
  const dueWords = measureOverlap(deadline, task) > 0 ? [] : toMidSentenceCase(deadline);
  const preposition = isListed(dueWords[0], WEEKDAYS) ? [createToken('on', 'ADP')] : [];
  return [...subject, ...action, ...preposition, ...dueWords];
}
