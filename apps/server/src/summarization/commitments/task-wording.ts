import { PRO_VERBS } from '../cues/commitment-cues.js';
import { findAddressee, getName } from '../text/addressees.js';
import { getPreceding, type Conversation } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import {
  definePhrases,
  findPhrases,
  isListed,
  matchPhraseAt,
  removeSpans,
} from '../text/phrases.js';
import { createToken, isNoun, type Token } from '../text/tokens.js';
import { isAnaphor, resolvePronoun } from '../wording/antecedents.js';
import { removeDanglingWords, removeFillers } from '../wording/clean-speech.js';
import { findActionMentions, type ActionMention } from './action-mentions.js';
import type { CommitmentCandidate } from './commitment-candidates.js';
import { findDeadline } from './deadlines.js';

const MAX_TASK_DISTANCE = 4;
const TASK_FILLERS = definePhrases(`
  myself, yourself, as well, please, either way, in the meantime, for me, for us, right now, anyway`);
const FINAL_FILLERS = definePhrases(`too, then, now, though, later, first`);
const PURPOSE_MARKERS = definePhrases(
  `so, because, but, since, just in case, if you like, if you want, if that`
);
const COMPLETION_WORDS = definePhrases(`done, ready, finished, sorted`);

/** Words `candidate` as an imperative without its deadline: "send Dana the revised quote". */
export function composeTask(conversation: Conversation, candidate: CommitmentCandidate): Token[] {
  const mention = findSpecificMention(conversation, candidate);
  const action = rewriteCausative(trimAction(mention.action));
  const firstObjectIndex = findNounPhrases(action)[0]?.start ?? action.length;
  const pronounIndexes = [...action.keys()].filter(
    index => index < firstObjectIndex && isAnaphor(action, index)
  );
  const resolvedAction = pronounIndexes
    .filter(index => action.findIndex(({ word }) => word === action[index]?.word) === index)
    .reduceRight(
      (tokens, index) => resolvePronoun(conversation, mention.sentence, tokens, index),
      action
    );
  const task = isVague(action)
    ? resolvedAction.toSpliced(
        0,
        matchPhraseAt(action, 0, PRO_VERBS),
        createToken('take care of', 'VERB')
      )
    : resolvedAction;
  return nameCounterpart(conversation, mention, candidate.owner, task);
}

/** For "I will do it", finds the mention that says what "it" is. */
function findSpecificMention(
  conversation: Conversation,
  { mentions }: CommitmentCandidate
): ActionMention {
  const [first] = mentions;
  const isSpecific = ({ action }: ActionMention): boolean => !isVague(trimAction(action));
  const findOpenTask = (): ActionMention | undefined =>
    [first.sentence, ...getPreceding(conversation, first.sentence, MAX_TASK_DISTANCE)]
      .flatMap(sentence => findActionMentions(conversation, sentence))
      .find(
        mention => ['request', 'group', 'obligation'].includes(mention.frame) && isSpecific(mention)
      );
  return mentions.find(isSpecific) ?? findOpenTask() ?? first;
}

function isVague(action: Token[]): boolean {
  const verbLength = matchPhraseAt(action, 0, PRO_VERBS);
  const hasNoObject =
    verbLength === action.length || isAnaphor(action, verbLength) || action.at(-1)?.word === 'one';
  return verbLength > 0 && hasNoObject && action.length <= verbLength + 2;
}

function trimAction(action: Token[]): Token[] {
  const purpose = findPhrases(action, PURPOSE_MARKERS).find(({ start }) => start >= 2);
  const clause = removeFillers(action.slice(0, purpose?.start));
  const deadline = findDeadline(clause);
  const modifiesNoun =
    deadline && clause[deadline.end - 1]?.punctuation === '' && isNoun(clause[deadline.end]);
  const spans = [
    ...findPhrases(clause, TASK_FILLERS),
    ...(deadline && !modifiesNoun ? [deadline] : []),
  ];
  const tokens = removeDanglingWords(removeSpans(clause, spans));
  return isListed(tokens.at(-1), FINAL_FILLERS) ? removeDanglingWords(tokens.slice(0, -1)) : tokens;
}

/** Turns "have the cap built" into "build the cap", and "get it done" into "finish it". */
function rewriteCausative(action: Token[]): Token[] {
  if (!['have', 'get'].includes(action[0]?.word ?? '')) return action;
  const participleIndex = action.findIndex(
    (token, index) =>
      index >= 2 &&
      !['DET', 'AUX', 'ADP'].includes(action[index - 1]?.tag ?? '') &&
      (isListed(token, COMPLETION_WORDS) ||
        (token.tag === 'VERB' && /(ed|t|n)$/.test(token.word) && token.word !== token.lemma))
  );
  const participle = action[participleIndex];
  if (!participle || action.slice(0, participleIndex).some(({ tag }) => tag === 'CCONJ'))
    return action;
  const verb = isListed(participle, COMPLETION_WORDS) ? 'finish' : participle.lemma;
  return [createToken(verb, 'VERB'), ...action.toSpliced(participleIndex, 1).slice(1)];
}

/** Replaces the pronouns for the other party with their name, or omits them when it is unknown. */
function nameCounterpart(
  conversation: Conversation,
  { sentence }: ActionMention,
  owner: string | null,
  task: Token[]
): Token[] {
  const isOwnWording =
    sentence.speaker === owner || !task.some(({ word }) => ['me', 'my', 'your'].includes(word));
  const counterpart = isOwnWording ? findAddressee(conversation, sentence) : sentence.speaker;
  const name = counterpart === owner ? null : getName(conversation, counterpart);
  const [object, possessive] = isOwnWording ? ['you', 'your'] : ['me', 'my'];
  return task.flatMap((token, index) => {
    if (token.word === possessive && name) return [{ ...token, text: `${name}'s` }];
    if (token.word === possessive || token.word === 'your') return [{ ...token, text: 'the' }];
    if (token.word !== object) return [token];
    const isIndirectObject = index === 1 && ['DET', 'NUM'].includes(task[index + 1]?.tag ?? '');
    return !name && isIndirectObject ? [] : [{ ...token, text: name ?? 'them' }];
  });
}
