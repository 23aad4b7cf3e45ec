import * as cues from '../cues/commitment-cues.js';
import { PERSONAL_IDENTIFIERS } from '../cues/formality-cues.js';
import { NEGATIONS } from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import {
  definePhrases,
  findPhrases,
  hasPhrase,
  isListed,
  matchPhraseBefore,
  removeSpans,
  skipPhrases,
  startsWithPhrase,
} from '../text/phrases.js';
import { getContentLemmas, measureOverlap, tokenizeText, type Token } from '../text/tokens.js';
import { findActionCues, isHandoverInProgress, type ActionCue } from './action-cues.js';
import { opensClause } from './clause-forms.js';
import { findDeadline } from './deadlines.js';

/** A future action that a sentence attributes to somebody. */
export interface ActionMention {
  sentence: Sentence;
  cue: ActionCue;
  /** The verb phrase, starting with its base verb. */
  action: Token[];
}

const NON_VERB_TAGS = ['PRON', 'DET', 'CCONJ', 'SCONJ', 'NUM', 'PART', 'ADP', 'INTJ', 'ADV'];
const OWN_SENDERS = definePhrases(`from me, from us`);
/** A hedge this close after the action still applies to it: "I will call, maybe". */
const HEDGE_SCOPE_TOKEN_COUNT = 6;

/** Finds the actions in `sentence`, except negated, hedged, quoted and figurative ones. */
export function findActionMentions(
  conversation: Conversation,
  sentence: Sentence
): ActionMention[] {
  const { tokens } = sentence;
  const actionCues = findActionCues(conversation, tokens);
  return actionCues.flatMap((cue, index) => {
    const nextCue = actionCues.slice(index + 1).find(other => endsAction(tokens, other));
    const remainder = tokens.slice(findActionStart(tokens, cue), nextCue?.start);
    const [clause = []] = splitClauses(remainder);
    const action = getAction(cue, clause);
    const isHedged = hasPhrase(
      remainder.slice(0, clause.length + HEDGE_SCOPE_TOKEN_COUNT),
      cues.HEDGES
    );
    const isDailyWork =
      startsWithPhrase(action, cues.ONGOING_ACTIONS) &&
      tokens.some(({ word }) => word === 'today') &&
      cue.frame === 'pledge';
    const isExcluded =
      isHedged ||
      isDailyWork ||
      isQualified(tokens, cue) ||
      isImmediate(cue, action) ||
      hasOtherSender(cue, action);
    return isTask(action) && !isExcluded ? [{ sentence, cue, action }] : [];
  });
}

export function isSameAction(first: Token[], second: Token[]): boolean {
  return (
    first[0]?.word === second[0]?.word && measureOverlap(first.slice(1), second.slice(1)) === 1
  );
}

/** True when `object` names nothing that `action` lacks, as a pronoun does. */
export function hasSameObject(object: Token[], action: Token[]): boolean {
  const actionLemmas = getContentLemmas(action);
  return [...getContentLemmas(object)].every(lemma => actionLemmas.has(lemma));
}

/** A second "I will" starts a new action even where the recognizer left out the full stop. */
function endsAction(tokens: Token[], { frame, start }: ActionCue): boolean {
  const followsNoun = ['NOUN', 'PROPN', 'ADJ'].includes(tokens[start - 1]?.tag ?? '');
  return opensClause(tokens, start) || (frame === 'pledge' && followsNoun);
}

function findActionStart(tokens: Token[], { end }: ActionCue): number {
  // In "we should probably", the adverb is politeness; in "I will probably", it is doubt.
  const isSoftener = tokens[end - 1]?.word === 'should' && tokens[end]?.word === 'probably';
  const isFiller = isSoftener || (tokens[end]?.word === 'like' && tokens[end].punctuation === ',');
  const isProgressive = tokens[end]?.word === 'be' && isHandoverInProgress(tokens[end + 1]);
  return skipPhrases(tokens, isFiller || isProgressive ? end + 1 : end, cues.ACTION_PREFIXES);
}

function getAction({ frame, impliedAction }: ActionCue, clause: Token[]): Token[] {
  const spokenWords = frame === 'takeover' ? [] : clause;
  const [verb, ...complement] = impliedAction
    ? [...tokenizeText(impliedAction), ...spokenWords]
    : clause;
  if (!verb || (NON_VERB_TAGS.includes(verb.tag) && !isListed(verb, cues.TASK_VERBS))) return [];
  const baseForm = verb.word.endsWith('ing') && verb.tag === 'VERB' ? verb.lemma : verb.word;
  return [{ ...verb, text: baseForm, word: baseForm, tag: 'VERB' }, ...complement];
}

function isTask(action: Token[]): boolean {
  return (
    action.length > 0 &&
    !isListed(action[0], NEGATIONS) &&
    !startsWithPhrase(action, cues.NON_TASKS)
  );
}

/** True for what happens within the conversation: "can you confirm your postcode". */
function isImmediate({ frame }: ActionCue, action: Token[]): boolean {
  const asksForIdentifier =
    hasPhrase(action, PERSONAL_IDENTIFIERS) &&
    (frame === 'demand' || (frame === 'request' && !startsWithPhrase(action, cues.HANDOVER_VERBS)));
  const steersConversation = frame === 'group' && startsWithPhrase(action, cues.AGENDA_ACTIONS);
  return (
    (asksForIdentifier || steersConversation || hasPhrase(action, cues.IMMEDIATE_CONTEXTS)) &&
    findDeadline(action) === null
  );
}

/** True for "you will get a letter from the bank", which the speaker does not promise. */
function hasOtherSender({ frame }: ActionCue, action: Token[]): boolean {
  const namesSender = action.some(({ word }) => word === 'from');
  return frame === 'notice' && namesSender && !hasPhrase(action, OWN_SENDERS);
}

/** True when the words before `cue` make it conditional, uncertain or somebody else's statement. */
function isQualified(tokens: Token[], { start, frame }: ActionCue): boolean {
  const spokenPrefix = tokens.slice(0, start);
  const prefix = removeSpans(spokenPrefix, findPhrases(spokenPrefix, cues.COURTESIES));
  const previous = prefix.at(-1);
  if (frame === 'offer' && isListed(previous, cues.ABILITY_CONTEXTS) && start > 2) return true;
  if (!previous || ['but', 'so'].includes(previous.word)) return false;
  const clause = previous.punctuation === '' ? (splitClauses(prefix).at(-1) ?? []) : [previous];
  // Without punctuation, a hedge applies only to the first pledge after it.
  const hedgeScope = clause.slice(findPhrases(clause, cues.CUES_BY_FRAME.pledge).at(-1)?.end);
  return (
    hasPhrase(prefix, cues.CONDITIONS) ||
    hasPhrase(hedgeScope, cues.HEDGES) ||
    matchPhraseBefore(prefix, prefix.length, cues.REPORTING_VERBS) > 0
  );
}
