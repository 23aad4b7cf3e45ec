import {
  ACTION_PREFIXES,
  CUES_BY_FRAME,
  HANDOVER_VERBS,
  IDIOMS,
  TASK_VERBS,
} from '../cues/commitment-cues.js';
import { findSpeakerNamed } from '../text/addressees.js';
import type { Conversation } from '../text/conversation.js';
import { isPersonName } from '../text/lexicon.js';
import { isTimeWord } from '../text/noun-phrases.js';
import {
  definePhrases,
  isListed,
  matchPhraseAt,
  skipPhrases,
  type PhraseSet,
  type Span,
} from '../text/phrases.js';
import type { Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { findDeadline } from './deadlines.js';

export type Frame =
  keyof typeof CUES_BY_FRAME | (typeof IDIOMS)[number]['frame'] | 'imperative' | 'assignment';

/** The words that introduce an action, such as "I will" or "can you". */
export interface ActionCue extends Span {
  frame: Frame;
  /** The verb phrase that an idiom stands for: "send" for "you will have". */
  impliedAction?: string;
}

const PROGRESSIVE_CUES = definePhrases(`i am`);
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

/** False inside a complement, such as the "we can" of "ask whether we can move". */
export function opensClause(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    previous?.punctuation !== '' ||
    ['and', 'but', 'so', 'then', 'or'].includes(previous.word) ||
    removeOpeners(tokens)[0] === tokens[index]
  );
}

export function isImperative(tokens: Token[], index: number): boolean {
  const [verb, next] = [tokens[index], tokens[index + 1]];
  if (!verb || !next || verb.word !== verb.lemma || verb.punctuation !== '') return false;
  // The tagger reads a sentence-initial verb such as "Count the boxes" as a noun.
  const isBaseVerb =
    verb.tag === 'VERB' ||
    matchPhraseAt(tokens, index, TASK_VERBS) > 0 ||
    (verb.tag === 'NOUN' && !isTimeWord(verb) && next.word === 'the');
  const hasObject = ['DET', 'PRON', 'ADP', 'PROPN'].includes(next.tag);
  return isBaseVerb && hasObject && !['i', 'you', 'we', 'they'].includes(next.word);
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
    const length = matchPhraseAt(tokens, start, phrases);
    if (length > 0 && (impliedAction === undefined || opensClause(tokens, start))) {
      return { frame, impliedAction, start, end: start + length };
    }
  }
  const isArrangement =
    matchPhraseAt(tokens, start, PROGRESSIVE_CUES) > 0 &&
    isHandoverInProgress(tokens[start + 2]) &&
    findDeadline(tokens.slice(start)) !== null;
  return isArrangement ? { frame: 'pledge', start, end: start + 2 } : null;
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
