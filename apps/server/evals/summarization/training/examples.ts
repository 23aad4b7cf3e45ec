import { describeWindows } from '../../../src/summarization/classification/window-features.js';
import { findCommitmentCandidates } from '../../../src/summarization/commitments/commitment-candidates.js';
import { describeCommitment } from '../../../src/summarization/commitments/commitment-features.js';
import type { ConversationType } from '../../../src/summarization/conversation-types.js';
import type { DescribedSentence } from '../../../src/summarization/models/sentence-features.js';
import type { Conversation, Sentence } from '../../../src/summarization/text/conversation.js';
import {
  endsSentence,
  getBoundaryFeatures,
} from '../../../src/summarization/text/sentence-boundaries.js';
import { getContentLemmas, tokenizeText } from '../../../src/summarization/text/tokens.js';
import {
  degradeConversation,
  type LabelledConversation,
  type LabelledItem,
} from '../labelled-conversations.js';
import type { Example } from './logistic-regression.js';

export interface ParsedConversation extends LabelledConversation {
  conversation: Conversation;
  describedSentences: DescribedSentence[];
}

export interface ClassWeights {
  positive: number;
  negative: number;
}

const WINDOW_STRIDE = 5;
const MIN_RELATIVE_OVERLAP = 0.6;

/** Labels each gap of the unpunctuated text by whether the original has a sentence end there. */
export function createBoundaryExamples(labelled: LabelledConversation): Example[] {
  const [original = [], degraded = []] = [labelled, degradeConversation(labelled)].map(
    ({ segments }) => segments.map(({ text }) => tokenizeText(text))
  );
  // A segment that was written without punctuation has no boundary labels.
  const isLabelled = (_tokens: unknown, index: number): boolean =>
    original[index]?.some(endsSentence) === true &&
    original[index].length === degraded[index]?.length;
  const degradedTokens = degraded.filter(isLabelled).flat();
  return original
    .filter(isLabelled)
    .flat()
    .map((token, index) => ({
      conversationId: labelled.id,
      features: getBoundaryFeatures(degradedTokens, index),
      isPositive: endsSentence(token),
      weight: 1,
    }));
}

/** The sampled windows of one conversation share `conversationWeight`. */
export function createTypeExamples(
  parsed: ParsedConversation,
  conversationWeight: number
): (Omit<Example, 'isPositive'> & { type: ConversationType })[] {
  const windows = describeWindows(parsed.conversation).filter(
    (_features, index) => index % WINDOW_STRIDE === 0
  );
  const weight = conversationWeight / windows.length;
  return windows.map(features => ({
    conversationId: parsed.id,
    features,
    type: parsed.type,
    weight,
  }));
}

export function createCommitmentExamples(
  { id, conversation, expected }: ParsedConversation,
  classWeights: ClassWeights
): Example[] {
  const labelledIndexes = new Set(expected.commitments?.flatMap(item => item.segmentIndexes));
  return findCommitmentCandidates(conversation).map(candidate => {
    const isPositive = candidate.mentions.some(({ sentence }) =>
      labelledIndexes.has(sentence.segmentIndex)
    );
    const weight = isPositive ? classWeights.positive : classWeights.negative;
    return {
      conversationId: id,
      features: describeCommitment(conversation, candidate),
      isPositive,
      weight,
    };
  });
}

/** Sentences that only support an item, such as "Works for me", are left out. */
export function createSentenceExamples(
  { id, conversation, describedSentences }: ParsedConversation,
  items: LabelledItem[],
  classWeights: ClassWeights
): Example[] {
  const labelledIndexes = new Set(items.flatMap(item => item.segmentIndexes));
  const positives = new Set(items.flatMap(item => findStatingSentences(conversation, item)));
  return describedSentences
    .filter(
      ({ sentence }) => positives.has(sentence) || !labelledIndexes.has(sentence.segmentIndex)
    )
    .map(({ sentence, features }) => {
      const isPositive = positives.has(sentence);
      return {
        conversationId: id,
        features,
        isPositive,
        weight: isPositive ? classWeights.positive : classWeights.negative,
      };
    });
}

/** Returns the sentences of `item` that share the most words with its text, or all without one. */
function findStatingSentences({ sentences }: Conversation, item: LabelledItem): Sentence[] {
  const itemLemmas = getContentLemmas(tokenizeText(item.text ?? ''));
  const segmentIndexes = new Set(item.segmentIndexes);
  const countSharedLemmas = ({ tokens }: Sentence): number =>
    [...getContentLemmas(tokens)].filter(lemma => itemLemmas.has(lemma)).length;
  const evidence = sentences.filter(({ segmentIndex }) => segmentIndexes.has(segmentIndex));
  const maxSharedCount = Math.max(...evidence.map(countSharedLemmas));
  return evidence.filter(
    sentence => countSharedLemmas(sentence) >= MIN_RELATIVE_OVERLAP * maxSharedCount
  );
}
