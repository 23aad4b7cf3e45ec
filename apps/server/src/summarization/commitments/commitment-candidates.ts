import {
  ACCEPTANCES,
  HANDOVER_VERBS,
  NEGATIVE_REPLIES,
  REFUSALS,
} from '../cues/commitment-cues.js';
import { DEADLINE_PREPOSITIONS } from '../cues/date-cues.js';
import { findNamedAddressee, findSpeakerNamed } from '../text/addressees.js';
import { getFollowing, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { findPhrases, hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { measureOverlap, type Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';
import { findActionMentions, isSameAction, type ActionMention } from './action-mentions.js';
import { findCandidateDeadline } from './candidate-deadline.js';
import { opensClause } from './clause-forms.js';
import { getDeadlineTokens } from './deadlines.js';
import { isVague, trimAction } from './trim-action.js';

/** One possible commitment: an action, with the replies and restatements that belong to it. */
export interface CommitmentCandidate {
  mentions: [ActionMention, ...ActionMention[]];
  owner: string | null;
  /** The sentence in which the owner accepts a request. */
  acceptance: Sentence | null;
  deadline: Token[];
}

const MAX_REPLY_DISTANCE = 3;
const ACCEPTANCE_TOKEN_COUNT = 4;

export function findCommitmentCandidates(conversation: Conversation): CommitmentCandidate[] {
  const candidates: CommitmentCandidate[] = [];
  for (const sentence of conversation.sentences) {
    for (const mention of findActionMentions(conversation, sentence)) {
      const candidate = createCandidate(conversation, mention);
      if (!candidate) continue;
      const earlier = candidates.slice(-2).findLast(other => isRestatement(other, candidate));
      if (earlier) {
        earlier.mentions.push(mention);
        if (candidate.deadline.length > 0) earlier.deadline = candidate.deadline;
      } else {
        candidates.push(candidate);
      }
    }
  }
  return candidates;
}

/** Returns the sentence to cite: the owner's own words where there are any. */
export function getSourceSentence({ mentions, owner, acceptance }: CommitmentCandidate): Sentence {
  const ownMention = mentions.find(({ sentence }) => sentence.speaker === owner);
  return ownMention?.sentence ?? acceptance ?? mentions[0].sentence;
}

export function isRequest({ cue }: ActionMention): boolean {
  return ['request', 'demand', 'imperative'].includes(cue.frame);
}

function createCandidate(
  conversation: Conversation,
  mention: ActionMention
): CommitmentCandidate | null {
  const { sentence, cue } = mention;
  let owner = cue.frame === 'group' && !speaksForGroup(mention) ? null : sentence.speaker;
  let acceptance: Sentence | null = null;
  if (cue.frame === 'assignment')
    owner = findSpeakerNamed(conversation, sentence.tokens[cue.start]);
  if (isRequest(mention) && conversation.nameBySpeaker.size > 1) {
    const addressee = findNamedAddressee(conversation, sentence);
    const reply = getFollowing(conversation, sentence, MAX_REPLY_DISTANCE).find(({ speaker }) =>
      addressee ? speaker === addressee : speaker !== sentence.speaker
    );
    if (reply && isRefusal(reply)) return null;
    acceptance = reply && isAcceptance(reply) ? reply : null;
    owner = addressee ?? acceptance?.speaker ?? null;
  }
  const deadline = findCandidateDeadline(conversation, mention, acceptance);
  return { mentions: [mention], owner, acceptance, deadline };
}

/** Whoever says "we will send you the quote" owns it, unlike "we should send a quote". */
function speaksForGroup({ sentence, cue, action }: ActionMention): boolean {
  const isFuture = sentence.tokens[cue.start + 1]?.word === 'will';
  const hasDeadline = hasPhrase(getDeadlineTokens(action), DEADLINE_PREPOSITIONS);
  return (
    isFuture &&
    (hasDeadline || (startsWithPhrase(action, HANDOVER_VERBS) && action[1]?.word === 'you'))
  );
}

function isAcceptance({ tokens }: Sentence): boolean {
  return findPhrases(tokens.slice(0, ACCEPTANCE_TOKEN_COUNT), ACCEPTANCES).some(
    ({ start }) => opensClause(tokens, start) || tokens[start - 1]?.tag === 'INTJ'
  );
}

function isRefusal(reply: Sentence): boolean {
  const startsWithNo = startsWithPhrase(reply.tokens, NEGATIVE_REPLIES);
  return hasPhrase(reply.tokens, REFUSALS) || (startsWithNo && !isAcceptance(reply));
}

/** True when `later` accepts, repeats or dates `earlier`, and is not a task of its own. */
function isRestatement(earlier: CommitmentCandidate, later: CommitmentCandidate): boolean {
  const [first] = earlier.mentions;
  const [second] = later.mentions;
  const distance = second.sentence.index - (earlier.acceptance ?? first.sentence).index;
  if (earlier.owner !== later.owner || distance > MAX_REPLY_DISTANCE) return false;
  const [firstAction, secondAction] = [trimAction(first.action), trimAction(second.action)];
  const hasOwnObject = findNounPhrases(secondAction).length > 0;
  if (isRequest(first) && !isRequest(second)) {
    return (
      !hasOwnObject ||
      isAnaphor(secondAction, 1) ||
      measureOverlap(firstAction.slice(1), secondAction.slice(1)) > 0.6
    );
  }
  const addsOnlyDate = isVague(secondAction) || (second.cue.frame === 'notice' && !hasOwnObject);
  return (
    isSameAction(firstAction, secondAction) ||
    (distance <= 1 && (addsOnlyDate || (isVague(firstAction) && !isRequest(second))))
  );
}
