import { ELLIPTICAL_VERBS } from '../cues/commitment-cues.js';
import { findAddressee, getName } from '../text/addressees.js';
import { getPreceding, type Conversation } from '../text/conversation.js';
import { definePhrases, hasPhrase, isListed } from '../text/phrases.js';
import { isNoun, isVerb, tokenizeText, type Token } from '../text/tokens.js';
import { isAnaphor, resolvePronoun } from '../wording/antecedents.js';
import { removeVocatives } from '../wording/clean-speech.js';
import { findActionMentions, type ActionMention } from './action-mentions.js';
import type { CommitmentCandidate } from './commitment-candidates.js';
import { isVague, rewriteCausative, trimAction } from './trim-action.js';

const MAX_TASK_DISTANCE = 4;
const REQUESTER_PRONOUNS = definePhrases(`me, my, your`);
/** After "you", these address several people. */
const GROUP_WORDS = definePhrases(`two, both, all, guys`);

/** Words `candidate` as an imperative without its deadline: "send Dana the revised quote". */
export function composeTask(conversation: Conversation, candidate: CommitmentCandidate): Token[] {
  const mention = findSpecificMention(conversation, candidate);
  const spokenAction = rewriteCausative(trimAction(removeVocatives(conversation, mention.action)));
  const action = isVague(spokenAction)
    ? [...tokenizeText('take care of'), ...getObjectPronoun(spokenAction)]
    : restoreObject(spokenAction);
  const objectIndex = action.findIndex((_token, index) => isAnaphor(action, index));
  const isDirectObject =
    objectIndex > 0 &&
    (isVague(action) ||
      action
        .slice(1, objectIndex)
        .every(({ tag, word }) => tag === 'ADP' || word === 'you' || word === 'me'));
  const task = isDirectObject
    ? resolvePronoun(conversation, mention.sentence, action, objectIndex)
    : action;
  return [
    ...nameUnidentifiedOwner(candidate),
    ...nameCounterpart(conversation, mention, candidate.owner, task),
  ];
}

/** Keeps "Sarah to" in the text when no speaker is known by that name. */
function nameUnidentifiedOwner({
  mentions: [{ sentence, cue }],
  owner,
}: CommitmentCandidate): Token[] {
  const name = sentence.tokens[cue.start];
  return name && owner === null && cue.frame === 'assignment' ? [name, ...tokenizeText('to')] : [];
}

/** People omit an object that is understood: "I will check" means "I will check it". */
function restoreObject(action: Token[]): Token[] {
  const [verb] = action;
  return verb && action.length === 1 && isListed(verb, ELLIPTICAL_VERBS)
    ? [{ ...verb, punctuation: '' }, ...tokenizeText('it')]
    : action;
}

function getObjectPronoun(action: Token[]): Token[] {
  const pronoun = action.find((_token, index) => isAnaphor(action, index));
  return pronoun ? [pronoun] : tokenizeText('it');
}

/** For "I will do it", finds the mention that says what "it" is. */
function findSpecificMention(
  conversation: Conversation,
  { mentions }: CommitmentCandidate
): ActionMention {
  const [first] = mentions;
  return mentions.find(isSpecific) ?? findOpenTask(conversation, first) ?? first;
}

function findOpenTask(
  conversation: Conversation,
  { sentence }: ActionMention
): ActionMention | undefined {
  return [sentence, ...getPreceding(conversation, sentence, MAX_TASK_DISTANCE)]
    .flatMap(source => findActionMentions(conversation, source))
    .find(
      mention =>
        ['request', 'demand', 'group', 'obligation'].includes(mention.cue.frame) &&
        isSpecific(mention)
    );
}

function isSpecific({ action }: ActionMention): boolean {
  return !isVague(trimAction(action));
}

/** Replaces the pronouns for the other party with their name, or omits them when it is unknown. */
function nameCounterpart(
  conversation: Conversation,
  { sentence }: ActionMention,
  owner: string | null,
  task: Token[]
): Token[] {
  const isOwnWording = sentence.speaker === owner || !hasPhrase(task, REQUESTER_PRONOUNS);
  const counterpart = isOwnWording ? findAddressee(conversation, sentence) : sentence.speaker;
  const name = counterpart === owner ? null : getName(conversation, counterpart);
  const [object, possessive] = isOwnWording ? ['you', 'your'] : ['me', 'my'];
  return task.flatMap((token, index) => {
    const next = task[index + 1];
    if (token.word === possessive && task[index - 1]?.tag === 'NOUN')
      return [{ ...token, text: 'their' }];
    if (token.word === possessive && name) return [{ ...token, text: `${name}'s` }];
    if (token.word === possessive || token.word === 'your') return [{ ...token, text: 'the' }];
    if (token.word !== object || isSubjectPosition(task, index)) return [token];
    if (isListed(next, GROUP_WORDS) && !isNoun(task[index + 2])) return [token];
    const isIndirectObject = index === 1 && ['DET', 'NUM'].includes(next?.tag ?? '');
    return !name && isIndirectObject ? [] : [{ ...token, text: name ?? 'them' }];
  });
}

/** True for the "you" of "check what you sent", and false for that of "let you know". */
function isSubjectPosition(task: Token[], index: number): boolean {
  return isVerb(task[index + 1]) && !['VERB', 'ADP'].includes(task[index - 1]?.tag ?? '');
}
