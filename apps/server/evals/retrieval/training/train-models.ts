import { measureAnswerabilityFeatures } from '../../../src/ask/ranking/answerability.js';
import {
  computeLogit,
  type RankingFeatures,
  type WEIGHTS,
} from '../../../src/ask/ranking/linear-models.js';
import type { ScoredSegment } from '../../../src/ask/ranking/ranking.types.js';
import { asksForDiscussion, rankSegments } from '../../../src/ask/ranking/segment-scoring.js';
import { QUOTE_COUNT } from '../../../src/ask/selection/select-segments.js';
import { matchExcerpts } from '../../../src/ask/selection/term-matching.js';
import type { LabelledRetrieval } from './retrievals.js';
import { fitSoftmaxRanker, type RankingExample } from './softmax-ranker.js';

type Weights = Record<string, number>;

interface RankedQuestion extends LabelledRetrieval {
  candidates: ScoredSegment[];
  isAboutDiscussion: boolean;
}

/** In cross-validation, the other features add nothing to the choice of a passage. */
const DISCUSSION_FEATURES: (keyof RankingFeatures)[] = [
  'segmentMatch',
  'precedingMatch',
  'discussionMatch',
  'hasReason',
  'isBySubject',
  'isByNamedSpeaker',
  'logLength',
  'openingProximity',
];

/** Fits the two ranking models, then the answerability model on the ranking of statements. */
export function trainModels(
  retrievals: LabelledRetrieval[]
): Record<keyof typeof WEIGHTS, Weights> {
  const questions = retrievals.map((retrieval): RankedQuestion => {
    const matches = matchExcerpts(retrieval.input);
    return {
      ...retrieval,
      candidates: rankSegments(matches, retrieval.input),
      isAboutDiscussion: asksForDiscussion(matches, retrieval.input),
    };
  });
  const statementQuestions = questions.filter(question => !question.isAboutDiscussion);
  const discussionQuestions = questions.filter(question => question.isAboutDiscussion);
  const statement = fitSoftmaxRanker(statementQuestions.map(listRankingExamples));
  return {
    statement,
    discussion: fitSoftmaxRanker(discussionQuestions.map(listRankingExamples), DISCUSSION_FEATURES),
    answerability: fitSoftmaxRanker(
      statementQuestions.map(question => listAnswerabilityExamples(question, statement))
    ),
  };
}

function listRankingExamples({ candidates, evidenceSegmentIds }: RankedQuestion): RankingExample[] {
  return candidates.map(({ features, segment }) => ({
    features,
    isCorrect: evidenceSegmentIds.includes(segment.id),
  }));
}

/** Ranks answering against "not found", whose logit is 0. That is logistic regression. */
function listAnswerabilityExamples(
  { input, candidates, evidenceSegmentIds }: RankedQuestion,
  rankingWeights: Weights
): RankingExample[] {
  const ranked = candidates
    .map(candidate => ({ ...candidate, score: computeLogit(rankingWeights, candidate.features) }))
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  const isAnswerable = evidenceSegmentIds.length > 0;
  const hasEvidence = ranked
    .slice(0, QUOTE_COUNT)
    .some(({ segment }) => evidenceSegmentIds.includes(segment.id));
  // Refusing a question whose evidence was not found is no error.
  if (!best || (isAnswerable && !hasEvidence)) {
    return [];
  }
  return [
    { features: measureAnswerabilityFeatures(best, ranked, input), isCorrect: isAnswerable },
    { features: {}, isCorrect: !isAnswerable },
  ];
}
