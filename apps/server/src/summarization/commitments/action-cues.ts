import {
  ACTION_PREFIXES,
  CUES_BY_FRAME,
  HANDOVER_VERBS,
  IDIOMS,
  TASK_VERBS,
} from '../cues/commitment-cues.js';
import { INVARIANT_VERBS, WEEKDAYS } from '../cues/grammar-cues.js';
import { findSpeakerNamed } from '../text/addressees.js';
import { splitClauses } from '../text/clauses.js';
import type { Conversation } from '../text/conversation.js';
import { isPersonName } from '../text/lexicon.js';
import {
  definePhrases,
  hasPhrase,
  isListed,
  matchPhraseAt,
  skipPhrases,
  type PhraseSet,
  type Span,
} from '../text/phrases.js';
import type { Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { isImperative, opensClause } from './clause-forms.js';
import { findDeadline, getDeadlineTokens } from './deadlines.js';

export type Frame =
  keyof typeof CUES_BY_FRAME | (typeof IDIOMS)[number]['frame'] | 'imperative' | 'assignment';

/** The words that introduce an action, such as "I will" or "can you". */
export interface ActionCue extends Span {
  frame: Frame;
  /** The verb phrase that an idiom stands for: "send" for "you will have". */
  impliedAction?: string;
}

const PROGRESSIVE_CUES = definePhrases(`i am`);
const CUE_ADVERBS = definePhrases(`also, just, still, really, actually, definitely, then, now`);
const HABIT_WORDS = definePhrases(`every, each, weekly, monthly, most`);
const UPCOMING_DAYS = definePhrases(`tomorrow, tonight, next week`);
const FUTURE_AUXILIARIES = definePhrases(`will, is going to, can, needs to, agreed to`);

const CUE_DEFINITIONS: { frame: Frame; phrases: PhraseSet; impliedAction?: string }[] = [
  ...IDIOMS,
  ...Object.entries(CUES_BY_FRAME).map(([frame, phrases]) => ({ frame: frame as Frame, phrases })),
];

export function findActionCues(conversation: Conversation, tokens: Token[]): ActionCue[] {
  const cues: ActionCue[] = [];
  const statementStart = tokens.length - removeOpeners(tokens).length;
  for (let start = 0; start < tokens.length; start++) {
    const cue = matchPhraseCue(tokens, start) ?? matchNameCue(conversation, tokens, start);
    if (cue) {
      cues.push(cue);
      start = skipPhrases(tokens, cue.end, ACTION_PREFIXES) - 1;
    } else if (start === statementStart && isImperative(tokens, start)) {
      cues.push({ frame: 'imperative', start, end: start });
    }
  }
  return cues;
}

/** True for the verb of "I am sending it tonight" and "I will be sending it". */
export function isHandoverInProgress(token: Token | undefined): boolean {
  return (
    token?.word.endsWith('ing') === true &&
    isListed({ ...token, word: token.lemma }, HANDOVER_VERBS)
  );
}

function matchPhraseCue(tokens: Token[], start: number): ActionCue | null {
  for (const { frame, phrases, impliedAction } of CUE_DEFINITIONS) {
    const length = matchCueAt(tokens, start, phrases);
    if (length > 0 && (impliedAction === undefined || isIdiomatic(tokens, start, start + length))) {
      return { frame, impliedAction, start, end: start + length };
    }
  }
  const isArrangement =
    matchPhraseAt(tokens, start, PROGRESSIVE_CUES) > 0 &&
    isHandoverInProgress(tokens[start + 2]) &&
    findDeadline(tokens.slice(start)) !== null;
  if (isArrangement) return { frame: 'pledge', start, end: start + 2 };
  return isReducedPledge(tokens, start) ? { frame: 'pledge', start, end: start + 1 } : null;
}

/** False inside a clause, and for the "you will have" of "you will have to wait". */
function isIdiomatic(tokens: Token[], start: number, end: number): boolean {
  const isObligation = tokens[end - 1]?.word === 'have' && tokens[end]?.word === 'to';
  return opensClause(tokens, start) && !isObligation;
}

/** Like `matchPhraseAt`, but allows one adverb inside the phrase: "I am actually going to". */
function matchCueAt(tokens: Token[], start: number, phrases: PhraseSet): number {
  const length = matchPhraseAt(tokens, start, phrases);
  if (length > 0 || tokens[start]?.tag !== 'PRON') return length;
  const adverbOffset = [1, 2].find(offset => isListed(tokens[start + offset], CUE_ADVERBS));
  if (adverbOffset === undefined) return 0;
  const bareLength = matchPhraseAt(tokens.toSpliced(start + adverbOffset, 1), start, phrases);
  return bareLength > adverbOffset ? bareLength + 1 : 0;
}

/** The recognizer often misses an unstressed "'ll", which leaves "I send it by Friday". */
function isReducedPledge(tokens: Token[], start: number): boolean {
  return (
    tokens[start]?.word === 'i' &&
    matchPhraseAt(tokens, start + 1, TASK_VERBS) > 0 &&
    !isListed(tokens[start + 1], INVARIANT_VERBS) &&
    opensClause(tokens, start) &&
    !hasPhrase(tokens, HABIT_WORDS) &&
    namesDueDay(getDeadlineTokens(splitClauses(tokens.slice(start))[0] ?? []))
  );
}

/** "On Friday" and "by nine" also describe routines; "by Friday" and "tomorrow" rarely do. */
function namesDueDay(deadline: Token[]): boolean {
  const isByWeekday = deadline[0]?.word === 'by' && hasPhrase(deadline, WEEKDAYS);
  return isByWeekday || hasPhrase(deadline, UPCOMING_DAYS);
}

/** Matches "Theo will" and the "Theo," of "Theo, book the room". */
function matchNameCue(
  conversation: Conversation,
  tokens: Token[],
  start: number
): ActionCue | null {
  const token = tokens[start];
  const isSpeaker = findSpeakerNamed(conversation, token) !== null;
  if (!token || (!isSpeaker && token.tag !== 'PROPN')) return null;
  if (matchPhraseCue(tokens, start + 1)?.frame === 'request') return null;
  const auxiliaryLength = matchPhraseAt(tokens, start + 1, FUTURE_AUXILIARIES);
  const hasTaskVerb = matchPhraseAt(tokens, start + 1 + auxiliaryLength, TASK_VERBS) > 0;
  if (auxiliaryLength > 0 && (isSpeaker || (hasTaskVerb && isPersonName(token.word)))) {
    return { frame: 'assignment', start, end: start + 1 + auxiliaryLength };
  }
  const isAddressed = (isSpeaker || token.punctuation === ',') && opensClause(tokens, start);
  return isAddressed && isImperative(tokens, start + 1)
    ? { frame: 'imperative', start, end: start + 1 }
    : null;
}
