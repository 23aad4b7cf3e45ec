import { RETRACTIONS } from '../cues/commitment-cues.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import { getFollowing, type Conversation, type Sentence } from '../text/conversation.js';
import { definePhrases, findPhrases, hasPhrase } from '../text/phrases.js';
import { measureOverlap, type Token } from '../text/tokens.js';
import { findCommitmentCandidates, getSourceSentence } from './commitment-candidates.js';
import { describeCommitment } from './commitment-features.js';
import { composeTask } from './task-wording.js';

export interface ExtractedCommitment {
  sentence: Sentence;
  /** Every sentence that states, requests or accepts the task. */
  evidence: Sentence[];
  owner: string | null;
  task: Token[];
  deadline: Token[];
}

const COMMITMENT_THRESHOLD = 0.3;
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
    .filter(({ task }) => task.length > 1);
  return mergeDuplicates(
    commitments.filter(
      (commitment, index) => !isRetracted(conversation, commitment, commitments[index + 1])
    )
  );
}

/** A bare "scrap that" applies to the latest commitment only, so the search stops at `next`. */
function isRetracted(
  conversation: Conversation,
  { sentence, task }: ExtractedCommitment,
  next: ExtractedCommitment | undefined
): boolean {
  return getFollowing(conversation, sentence, MAX_RETRACTION_DISTANCE).some(({ tokens, index }) => {
    const [withdrawal] = findPhrases(tokens, WITHDRAWALS);
    const negatesTask =
      withdrawal !== undefined && measureOverlap(task, tokens.slice(withdrawal.end)) > 0.7;
    return (
      negatesTask || (index <= (next?.sentence.index ?? index) && hasPhrase(tokens, RETRACTIONS))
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
          measureOverlap(task, commitment.task) > 0.75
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
