import type { ExtractedCommitment } from '../commitments/extract-commitments.js';
import { MAX_POINT_COUNT, SECTIONS_BY_TYPE, type SummarySection } from '../conversation-types.js';
import { WEEKDAYS } from '../cues/grammar-cues.js';
import type { DescribedSentence } from '../models/sentence-features.js';
import type { SummarizationModels } from '../models/trained-models.js';
import { getName } from '../text/addressees.js';
import type { Conversation } from '../text/conversation.js';
import { isListed } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';
import {
  createToken,
  getContentLemmas,
  measureOverlap,
  toMidSentenceCase,
  type Token,
} from '../text/tokens.js';
import {
  assignSection,
  COMMITMENT_SECTIONS,
  hasExplicitCue,
  type SectionAssignment,
} from './assign-section.js';
import { composePoint } from './point-wording.js';
import { rateReadability } from './readability.js';

export interface SelectedPoint extends SectionAssignment {
  note: Token[];
}

interface PointSources {
  conversation: Conversation;
  sections: SummarySection[];
  describedSentences: DescribedSentence[];
  commitments: ExtractedCommitment[];
}

const POINT_THRESHOLD = 0.35;
const MIN_CONTINUATION_SCORE = 0.6;
const MAX_OVERLAP = 0.7;
const RESERVED_POINTS_PER_SECTION = 3;
const MIN_POINT_COUNT = 2;
const MAX_WORDED_COUNT = 60;
const MAX_COMMITMENT_POINT_COUNT = 3;
const COMMITMENT_POINT_SCORE = 0.7;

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
  const sectionLeaders = sections.flatMap(section =>
    candidates.filter(point => point.section === section).slice(0, RESERVED_POINTS_PER_SECTION)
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
  const scored = describedSentences
    .flatMap(described => assignSection(conversation, described, sections, weightsBySection))
    .filter(
      assignment => !commitmentSentences.has(assignment.sentence) || isStatusUpdate(assignment)
    );
  return sortByScore(scored)
    .slice(0, MAX_WORDED_COUNT)
    .map(({ sentence, section, score }) => {
      const note = composePoint(conversation, sentence, section);
      return { sentence, section, note, score: score * rateReadability(sentence, note) };
    })
    .filter(({ note }) => getContentLemmas(note).size >= 2);
}

/** A standup update stays a point even when the same sentence also makes a commitment. */
function isStatusUpdate({ sentence, section }: SectionAssignment): boolean {
  return section === 'today'
    ? hasExplicitCue(sentence, section)
    : SECTIONS_BY_TYPE.standup.includes(section);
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
      const dueWords = measureOverlap(deadline, task) > 0 ? [] : toMidSentenceCase(deadline);
      const preposition = isListed(dueWords[0], WEEKDAYS) ? [createToken('on', 'ADP')] : [];
      const note = [...subject, ...action, ...preposition, ...dueWords];
      return { sentence, section, note, score: COMMITMENT_POINT_SCORE };
    });
}

/** True when `candidate` repeats `point`, or is a weak continuation of the same remark. */
function isRedundant(point: SelectedPoint, candidate: SelectedPoint): boolean {
  if (point.section !== candidate.section) return false;
  const isSameRemark =
    point.sentence.speaker === candidate.sentence.speaker &&
    Math.abs(point.sentence.index - candidate.sentence.index) <= 1;
  return (
    measureOverlap(point.note, candidate.note) > MAX_OVERLAP ||
    (isSameRemark && candidate.score < MIN_CONTINUATION_SCORE)
  );
}
