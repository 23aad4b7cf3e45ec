import { sumValues } from '../../transcription/sequences.js';
import type { ConversationAnalysis } from '../analyze-conversation.js';
import { SECTIONS_BY_TYPE, type SummarySection } from '../conversation-types.js';
import type { Outcomes } from '../extract-outcomes.js';
import type { SummarizationModels } from '../models/trained-models.js';
import type { Conversation } from '../text/conversation.js';
import { measureSpeakerShares, sortByScore } from '../text/statistics.js';
import type { Token } from '../text/tokens.js';
import { condenseStatement } from '../wording/statements.js';
import {
  assignSection,
  COMMITMENT_SECTIONS,
  hasExplicitCue,
  type SectionAssignment,
} from './assign-section.js';
import { composeNextStep } from './next-step-wording.js';
import { composePoint } from './point-wording.js';
import { rateReadability } from './readability.js';

export interface PointCandidate extends SectionAssignment {
  note: Token[];
}

export interface PointSources extends ConversationAnalysis, Outcomes {
  sections: SummarySection[];
}

const MAX_SENTENCE_CANDIDATE_COUNT = 100;
const MAX_COMMITMENT_POINT_COUNT = 3;
const COMMITMENT_POINT_SCORE = 0.7;
const CUSTOMER_SECTIONS: SummarySection[] = ['needs', 'objections'];
const MIN_CUSTOMER_SCORE_RATIO = 0.6;

/** Returns the possible points with their wording, highest score first. */
export function findPointCandidates(
  sources: PointSources,
  weightsBySection: SummarizationModels['section']
): PointCandidate[] {
  const sentencePoints = createSentencePoints(sources, weightsBySection);
  return sortByScore([
    ...createCommitmentPoints(sources),
    ...removeSellerStatements(sources.conversation, sentencePoints),
  ]);
}

function createSentencePoints(
  { conversation, describedSentences, rateFluency, sections, decisions, commitments }: PointSources,
  weightsBySection: SummarizationModels['section']
): PointCandidate[] {
  const decisionSentences = new Set(decisions.map(({ sentence }) => sentence));
  const commitmentSentences = new Set(commitments.flatMap(({ evidence }) => evidence));
  const assignments = describedSentences
    .filter(({ sentence }) => !decisionSentences.has(sentence))
    .flatMap(described => assignSection(conversation, described, sections, weightsBySection))
    .filter(
      assignment => !commitmentSentences.has(assignment.sentence) || isStatusUpdate(assignment)
    );
  return sortByScore(assignments)
    .slice(0, MAX_SENTENCE_CANDIDATE_COUNT)
    .map(({ sentence, section, score }) => {
      const note = composePoint(conversation, sentence, section);
      const fluency = rateFluency(condenseStatement(conversation, sentence.tokens));
      const readability = rateReadability(sentence, note, section);
      return { sentence, section, note, score: score * fluency * readability };
    });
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
}: PointSources): PointCandidate[] {
  const section = sections.find(name => COMMITMENT_SECTIONS.includes(name));
  if (!section) return [];
  return commitments.slice(-MAX_COMMITMENT_POINT_COUNT).map(commitment => ({
    sentence: commitment.sentence,
    section,
    note: composeNextStep(conversation, commitment),
    score: COMMITMENT_POINT_SCORE,
  }));
}

/** A seller has a far smaller share of the needs and objections than of the spoken words. */
function removeSellerStatements(
  { sentences }: Conversation,
  points: PointCandidate[]
): PointCandidate[] {
  const customerPoints = points.filter(({ section }) => CUSTOMER_SECTIONS.includes(section));
  const totalScore = sumValues(customerPoints.map(({ score }) => score));
  const sellers = [...measureSpeakerShares(sentences)].flatMap(([speaker, wordShare]) => {
    const ownPoints = customerPoints.filter(({ sentence }) => sentence.speaker === speaker);
    const ownScore = sumValues(ownPoints.map(({ score }) => score));
    return ownScore < MIN_CUSTOMER_SCORE_RATIO * wordShare * totalScore ? [speaker] : [];
  });
  return points.filter(
    point => !(customerPoints.includes(point) && sellers.includes(point.sentence.speaker))
  );
}
