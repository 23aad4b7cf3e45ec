import type { ExtractedCommitment } from '../commitments/extract-commitments.js';
import { MAX_POINT_COUNT, type SummarySection } from '../conversation-types.js';
import { predictProbability } from '../models/linear-model.js';
import type { DescribedSentence } from '../models/sentence-features.js';
import type { SummarizationModels } from '../models/trained-models.js';
import { getName } from '../text/addressees.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { sortByScore } from '../text/statistics.js';
import { createToken, getContentLemmas, measureOverlap, type Token } from '../text/tokens.js';
import { composePoint } from './point-wording.js';
import { rateReadability } from './readability.js';

export interface SelectedPoint {
  sentence: Sentence;
  section: SummarySection;
  note: Token[];
  score: number;
}

interface PointSources {
  conversation: Conversation;
  sections: SummarySection[];
  describedSentences: DescribedSentence[];
  commitments: ExtractedCommitment[];
}

const POINT_THRESHOLD = 0.3;
const MIN_POINT_COUNT = 2;
const MAX_WORDED_COUNT = 60;
const MAX_COMMITMENT_POINT_COUNT = 3;
const COMMITMENT_SECTIONS: SummarySection[] = ['next_steps', 'follow_ups'];

/** Returns at most `MAX_POINT_COUNT` points, by section and then in spoken order. */
export function selectPoints(
  sources: PointSources,
  weightsBySection: SummarizationModels['section']
): SelectedPoint[] {
  const { sections } = sources;
  const candidates = sortByScore([
    ...createCommitmentPoints(sources),
    ...createSentencePoints(sources, weightsBySection),
  ]).filter(({ score }, rank) => score >= POINT_THRESHOLD || rank < MIN_POINT_COUNT);
  const sectionLeaders = sections.flatMap(
    section => candidates.find(point => point.section === section) ?? []
  );
  const points: SelectedPoint[] = [];
  for (const candidate of new Set([...sectionLeaders, ...candidates])) {
    if (!points.some(point => isRedundant(point, candidate))) points.push(candidate);
  }
  return points
    .slice(0, MAX_POINT_COUNT)
    .toSorted(
      (first, second) =>
        sections.indexOf(first.section) - sections.indexOf(second.section) ||
        first.sentence.index - second.sentence.index
    );
}

function createSentencePoints(
  { conversation, sections, describedSentences, commitments }: PointSources,
  weightsBySection: SummarizationModels['section']
): SelectedPoint[] {
  const commitmentSentences = new Set(commitments.flatMap(({ evidence }) => evidence));
  const scored = describedSentences.flatMap(({ sentence, features }) => {
    const sectionScores = sections.map(section => ({
      sentence,
      section,
      score: predictProbability(weightsBySection[section], features),
    }));
    return sortByScore(sectionScores)
      .slice(0, 1)
      .filter(({ section }) => section === 'today' || !commitmentSentences.has(sentence));
  });
  return sortByScore(scored)
    .slice(0, MAX_WORDED_COUNT)
    .map(({ sentence, section, score }) => {
      const note = composePoint(conversation, sentence, section);
      return { sentence, section, note, score: score * rateReadability(sentence, note) };
    })
    .filter(({ note }) => getContentLemmas(note).size >= 2);
}

function createCommitmentPoints({
  conversation,
  sections,
  commitments,
}: PointSources): SelectedPoint[] {
  const section = sections.find(name => COMMITMENT_SECTIONS.includes(name));
  if (!section) return [];
  return commitments
    .slice(-MAX_COMMITMENT_POINT_COUNT)
    .map(({ sentence, owner, task, deadline }) => {
      const name = getName(conversation, owner);
      const subject = name ? [createToken(name, 'PROPN'), createToken('will', 'AUX')] : [];
      const action = task.map(token =>
        token === task.at(-1) ? { ...token, punctuation: '' } : token
      );
      const dueWords = deadline
        .filter(token => !task.includes(token))
        .map(token => ({ ...token, text: token.tag === 'PROPN' ? token.text : token.word }));
      return { sentence, section, note: [...subject, ...action, ...dueWords], score: 0.7 };
    });
}

function isRedundant(first: SelectedPoint, second: SelectedPoint): boolean {
  const maxOverlap = first.section === second.section ? 0.6 : 0.9;
  return first.sentence === second.sentence || measureOverlap(first.note, second.note) > maxOverlap;
}
