import { TASK_VERBS } from '../cues/commitment-cues.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import { splitClauses } from '../text/clauses.js';
import { getFollowing, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { definePhrases, findPhrases, startsWithPhrase } from '../text/phrases.js';
import { retractsStatement } from '../text/retractions.js';
import type { Token } from '../text/tokens.js';
import { hasSameObject, isSameAction } from './action-mentions.js';
import { findCommitmentCandidates, getSourceSentence } from './commitment-candidates.js';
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

const COMMITMENT_THRESHOLD = 0.38;
const MAX_RETRACTION_DISTANCE = 3;
const DUPLICATE_SEARCH_COUNT = 30;
const WITHDRAWALS = definePhrases(`i will not, i can not, i am not going to, do not`);

export function extractCommitments(
  conversation: Conversation,
  weights: Weights
): ExtractedCommitment[] {
  const commitments = findCommitmentCandidates(conversation)
    .filter(
      candidate =>
        predictProbability(weights, describeCommitment(conversation, candidate)) >=
        COMMITMENT_THRESHOLD
    )
    .map(candidate => ({
      sentence: getSourceSentence(candidate),
      evidence: [
        getSourceSentence(candidate),
        ...candidate.mentions.map(({ sentence }) => sentence),
      ],
      owner: candidate.owner,
      task: composeTask(conversation, candidate),
      deadline: candidate.deadline,
    }))
    .flatMap(commitment => {
      const { sentence, task } = commitment;
      const completeTask = isActionable(commitment)
        ? task
        : appendTopic(conversation, sentence, task);
      return completeTask ? [{ ...commitment, task: completeTask }] : [];
    });
  return mergeDuplicates(
    commitments.filter(
      (commitment, index) => !isRetracted(conversation, commitment, commitments[index + 1])
    )
  );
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
