import * as cues from '../cues/commitment-cues.js';
import { NEGATIONS } from '../cues/grammar-cues.js';
import { findSpeakerNamed } from '../text/addressees.js';
import { splitClauses } from '../text/clauses.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import {
  definePhrases,
  findPhrases,
  hasPhrase,
  isListed,
  matchPhraseAt,
  removeSpans,
  skipPhrases,
  startsWithPhrase,
  type Span,
} from '../text/phrases.js';
import { createToken, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';

export type Frame =
  keyof typeof cues.CUES_BY_FRAME | 'takeover' | 'notice' | 'imperative' | 'assignment';

/** A future action that a sentence attributes to somebody. */
export interface ActionMention {
  sentence: Sentence;
  frame: Frame;
  cue: Span;
  /** The verb phrase, starting with its base verb. */
  action: Token[];
}

interface FramedCue extends Span {
  frame: Frame;
}

const FUTURE_AUXILIARIES = definePhrases(`will, is going to, can, needs to, agreed to`);
const NON_VERB_TAGS = ['PRON', 'DET', 'CCONJ', 'SCONJ', 'NUM', 'PART', 'ADP', 'INTJ'];
const FRAMED_PHRASES = [
  ['takeover', cues.TAKEOVERS],
  ['notice', cues.DELIVERY_NOTICES],
  ...Object.entries(cues.CUES_BY_FRAME),
] as [Frame, typeof cues.TAKEOVERS][];

/** Finds the actions in `sentence`, except negated, hedged, quoted and figurative ones. */
export function findActionMentions(
  conversation: Conversation,
  sentence: Sentence
): ActionMention[] {
  const { tokens } = sentence;
  const framedCues = findCues(conversation, tokens);
  return framedCues.flatMap(({ frame, ...cue }, index) => {
    const nextCue = framedCues.slice(index + 1).find(({ start }) => opensClause(tokens, start));
    const actionStart = skipPhrases(tokens, cue.end, cues.ACTION_PREFIXES);
    const remainder = tokens.slice(actionStart, nextCue?.start);
    const action = getAction(frame, splitClauses(remainder)[0] ?? []);
    const isFirm = !isQualified(tokens.slice(0, cue.start)) && !hasPhrase(remainder, cues.HEDGES);
    return isFirm && isTask(action) ? [{ sentence, frame, cue, action }] : [];
  });
}

function findCues(conversation: Conversation, tokens: Token[]): FramedCue[] {
  const framedCues: FramedCue[] = [];
  const statementStart = tokens.length - removeOpeners(tokens).length;
  for (let start = 0; start < tokens.length; start++) {
    const cue = matchPhraseCue(tokens, start) ?? matchNameCue(conversation, tokens, start);
    if (cue) {
      framedCues.push(cue);
      start = skipPhrases(tokens, cue.end, cues.ACTION_PREFIXES) - 1;
    } else if (start === statementStart && isImperative(tokens, start)) {
      framedCues.push({ frame: 'imperative', start, end: start });
    }
  }
  return framedCues;
}

function matchPhraseCue(tokens: Token[], start: number): FramedCue | null {
  for (const [frame, phrases] of FRAMED_PHRASES) {
    const length = matchPhraseAt(tokens, start, phrases);
    if (length > 0) return { frame, start, end: start + length };
  }
  return null;
}

/** Matches "Theo will" and the "Theo," of "Theo, book the room". */
function matchNameCue(
  conversation: Conversation,
  tokens: Token[],
  start: number
): FramedCue | null {
  const isSpeaker = findSpeakerNamed(conversation, tokens[start]) !== null;
  const auxiliaryLength = matchPhraseAt(tokens, start + 1, FUTURE_AUXILIARIES);
  if (matchPhraseCue(tokens, start + 1)?.frame === 'request') return null;
  if (isSpeaker && auxiliaryLength > 0) {
    return { frame: 'assignment', start, end: start + 1 + auxiliaryLength };
  }
  const isName = isSpeaker || (tokens[start]?.tag === 'PROPN' && tokens[start].punctuation === ',');
  return isName && opensClause(tokens, start) && isImperative(tokens, start + 1)
    ? { frame: 'imperative', start, end: start + 1 }
    : null;
}

function isImperative(tokens: Token[], index: number): boolean {
  const [verb, next] = [tokens[index], tokens[index + 1]];
  const isBaseVerb = verb?.tag === 'VERB' && verb.word === verb.lemma;
  const hasObject = ['DET', 'PRON', 'ADP', 'PROPN'].includes(next?.tag ?? '');
  const isQuestion = ['i', 'you', 'we', 'they'].includes(next?.word ?? '');
  return (isBaseVerb || isListed(verb, cues.TASK_VERBS)) && hasObject && !isQuestion;
}

/** False inside a complement, such as the "we can" of "ask whether we can move". */
function opensClause(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    !previous ||
    previous.punctuation !== '' ||
    ['CCONJ', 'ADV', 'INTJ'].includes(previous.tag) ||
    previous.word === 'so'
  );
}

function getAction(frame: Frame, clause: Token[]): Token[] {
  if (frame === 'takeover') return [createToken('handle', 'VERB'), createToken('it', 'PRON')];
  if (frame === 'notice') return [createToken('send', 'VERB'), ...clause];
  const [verb, ...complement] = clause;
  if (!verb || (NON_VERB_TAGS.includes(verb.tag) && verb.isStopWord) || verb.tag === 'ADV')
    return [];
  return [
    { ...createToken(verb.lemma, 'VERB', verb.punctuation), isStopWord: verb.isStopWord },
    ...complement,
  ];
}

function isTask(action: Token[]): boolean {
  return (
    action.length > 0 &&
    !isListed(action[0], NEGATIONS) &&
    !startsWithPhrase(action, cues.NON_TASKS)
  );
}

/** True when the words before a cue make it conditional, uncertain or somebody else's statement. */
function isQualified(prefix: Token[]): boolean {
  const lastClause = splitClauses(prefix).at(-1) ?? [];
  const isNewClause = ['but', 'so'].includes(prefix.at(-1)?.word ?? '');
  const conditionScope = removeSpans(prefix, findPhrases(prefix, cues.COURTESIES));
  return (
    !isNewClause &&
    (hasPhrase(conditionScope, cues.CONDITIONS) ||
      hasPhrase(lastClause, cues.HEDGES) ||
      hasPhrase(prefix.slice(-2), cues.REPORTING_VERBS))
  );
}
