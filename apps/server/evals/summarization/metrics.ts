import type {
  ExtractedItem,
  Summarizer,
  Summary,
  SummaryInput,
} from '../../src/summarization/summarization.types.js';
import { sumValues } from '../../src/transcription/sequences.js';
import type { LabelledConversation, LabelledItem } from './labelled-conversations.js';

export interface Result {
  conversation: LabelledConversation;
  summary: Summary;
}

export interface ItemScore {
  precision: number;
  recall: number;
  f1: number;
}

type ItemKind = 'commitments' | 'decisions' | 'points';
type Prediction = ExtractedItem & { section?: string; owner?: string | null };
type Label = LabelledItem & { section?: string; owner?: string };

export function createInput({
  segments,
  capturingSpeaker,
}: Pick<LabelledConversation, 'segments' | 'capturingSpeaker'>): SummaryInput {
  return {
    segments,
    capturingSpeaker: capturingSpeaker ?? null,
    startedAt: new Date('2026-03-03T10:00:00Z'),
    timeZone: 'UTC',
    candidateTopics: [],
  };
}

export function summarizeAll(
  summarizer: Summarizer,
  conversations: LabelledConversation[]
): Promise<Result[]> {
  return Promise.all(
    conversations.map(async conversation => ({
      conversation,
      summary: await summarizer.summarizeConversation(createInput(conversation)),
    }))
  );
}

/** Micro-averages one-to-one matches within `tolerance` segments of a labelled segment. */
export function scoreItems(results: Result[], kind: ItemKind, tolerance: number): ItemScore {
  const matchCount = sumValues(results.map(result => matchItems(result, kind, tolerance).size));
  const predictionCount = sumValues(results.map(({ summary }) => summary[kind].length));
  const labelCount = sumValues(results.map(result => getLabels(result, kind).length));
  return {
    precision: matchCount / predictionCount,
    recall: matchCount / labelCount,
    f1: (2 * matchCount) / (predictionCount + labelCount),
  };
}

/** Returns, for each matched commitment, whether its owner is the labelled one. */
export function checkOwners(results: Result[]): boolean[] {
  return results.flatMap(result =>
    [...matchItems(result, 'commitments', 1)].map(([label, { owner }]) => owner === label.owner)
  );
}

export function checkTypes(results: Result[]): boolean[] {
  return results.map(({ conversation, summary }) => summary.type === conversation.type);
}

export function checkPointsInExtract(results: Result[]): boolean[] {
  return results.flatMap(({ conversation, summary }) => {
    const extract = new Set(conversation.expected.summarySegmentIndexes);
    return summary.points.map(({ segmentIndex }) => extract.has(segmentIndex));
  });
}

/** Matches greedily in spoken order, exact segments first. Owners play no part in the matching. */
function matchItems(result: Result, kind: ItemKind, tolerance: number): Map<Label, Prediction> {
  const predictionByLabel = new Map<Label, Prediction>();
  const unmatched = new Set<Prediction>(result.summary[kind]);
  for (let distance = 0; distance <= tolerance; distance++) {
    for (const prediction of unmatched) {
      const label = getLabels(result, kind).find(
        item =>
          !predictionByLabel.has(item) &&
          item.section === prediction.section &&
          item.segmentIndexes.some(index => Math.abs(index - prediction.segmentIndex) === distance)
      );
      if (!label) continue;
      predictionByLabel.set(label, prediction);
      unmatched.delete(prediction);
    }
  }
  return predictionByLabel;
}

function getLabels({ conversation }: Result, kind: ItemKind): Label[] {
  return (conversation.expected[kind] ?? []).filter(item => item.segmentIndexes.length > 0);
}
