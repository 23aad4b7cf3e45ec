import type { ConversationAnalysis } from '../analyze-conversation.js';
import { TASK_VERBS } from '../cues/commitment-cues.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import { splitClauses } from '../text/clauses.js';
import { getFollowing, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { definePhrases, findPhrases, startsWithPhrase } from '../text/phrases.js';
import { retractsStatement } from '../text/retractions.js';
import { tokenizeText, type Token } from '../text/tokens.js';
import { isTruncated } from '../wording/completeness.js';
import { hasSameObject, isSameAction } from './action-mentions.js';
import {
  findCommitmentCandidates,
  getSourceSentence,
  type CommitmentCandidate,
} from './commitment-candidates.js';
import { describeCommitment } from './commitment-features.js';
import { appendTopic } from './task-topic.js';
import { composeTask } from './task-wording.js';
import { isVague } from './trim-action.js';

export interface ExtractedCommitment {
  sentence: Sentence;
  /** Every sentence that states, requests or accepts the task. */
  evidence: Sentence[];
  owner: string | null;
  task: Token[];
  deadline: Token[];
}

const COMMITMENT_THRESHOLD = 0.31;
/** Makes a sentence of a task, which is the input that the fluency model expects. */
const PLEDGE_TOKENS = tokenizeText('I will');
const MAX_RETRACTION_DISTANCE = 3;
const DUPLICATE_SEARCH_COUNT = 30;
const WITHDRAWALS = definePhrases(`i will not, i can not, i am not going to, do not`);

export function extractCommitments(
  analysis: ConversationAnalysis,
  weights: Weights
): ExtractedCommitment[] {
  const { conversation } = analysis;
  const commitments = findCommitmentCandidates(conversation)
    .map(candidate => createCommitment(analysis, candidate, weights))
    .filter(commitment => commitment !== null);
  return mergeDuplicates(
    commitments.filter(
      (commitment, index) => !isRetracted(conversation, commitment, commitments[index + 1])
    )
  );
}

/** Returns null when `candidate` is improbable or cannot be worded as a complete task. */
function createCommitment(
  { conversation, rateFluency }: ConversationAnalysis,
  candidate: CommitmentCandidate,
  weights: Weights
): ExtractedCommitment | null {
  const probability = predictProbability(weights, describeCommitment(conversation, candidate));
  if (probability < COMMITMENT_THRESHOLD) return null;
  const task = composeTask(conversation, candidate);
  const score = probability * rateFluency([...PLEDGE_TOKENS, ...task]);
  if (score < COMMITMENT_THRESHOLD || isTruncated(task)) return null;

  const { owner, deadline, mentions } = candidate;
  const sentence = getSourceSentence(candidate);
  const evidence = [sentence, ...mentions.map(mention => mention.sentence)];
  const commitment = { sentence, evidence, owner, task, deadline };
  if (isActionable(commitment)) return commitment;
  const labelledTask = appendTopic(conversation, sentence, task);
  return labelledTask && { ...commitment, task: labelledTask };
}

/** A task without an object is worth listing only when somebody owes it by a date or was asked. */
function isActionable({ task, owner, deadline, evidence }: ExtractedCommitment): boolean {
  const hasObject = !isVague(task) && findNounPhrases(task).length > 0;
  const isConfirmed = new Set(evidence).size > 1 || startsWithPhrase(task, TASK_VERBS);
  return hasObject || (owner !== null && (deadline.length > 0 || (isConfirmed && task.length > 1)));
}

/** A bare "scrap that" applies to the latest commitment only, so the search stops at `next`. */
function isRetracted(
  conversation: Conversation,
  { sentence, task }: ExtractedCommitment,
  next: ExtractedCommitment | undefined
): boolean {
  return getFollowing(conversation, sentence, MAX_RETRACTION_DISTANCE).some(({ tokens, index }) => {
    const isLatest = index <= (next?.sentence.index ?? index);
    return negatesTask(tokens, task) || (isLatest && retractsStatement(tokens, task));
  });
}

/** True for "I will not send it" after "I will send the deck", but not for another object. */
function negatesTask(tokens: Token[], task: Token[]): boolean {
  return findPhrases(tokens, WITHDRAWALS).some(({ end }) => {
    const [verb, ...object] = splitClauses(tokens.slice(end))[0] ?? [];
    return (
      verb !== undefined && ['do', task[0]?.word].includes(verb.word) && hasSameObject(object, task)
    );
  });
}

/** A recap repeats a commitment, and may add or change its deadline. */
function mergeDuplicates(commitments: ExtractedCommitment[]): ExtractedCommitment[] {
  const merged: ExtractedCommitment[] = [];
  for (const commitment of commitments) {
    const original = merged
      .slice(-DUPLICATE_SEARCH_COUNT)
      .find(
        ({ owner, task }) =>
          (owner === commitment.owner || owner === null || commitment.owner === null) &&
          isSameAction(task, commitment.task)
      );
    if (original) {
      if (original.owner === null)
        Object.assign(original, { owner: commitment.owner, sentence: commitment.sentence });
      if (commitment.deadline.length > 0) original.deadline = commitment.deadline;
      original.evidence.push(...commitment.evidence);
    } else {
      merged.push(commitment);
    }
  }
  return merged;
}
