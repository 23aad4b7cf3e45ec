import { measureAnswerabilityFeatures } from '../../../src/ask/selection/answerability.js';
import { computeLogit } from '../../../src/ask/selection/linear-models.js';
import {
  findBestAnswer,
  QUOTE_COUNT,
  rankSegments,
} from '../../../src/ask/selection/select-segments.js';
import { matchExcerpts } from '../../../src/ask/selection/term-matching.js';
import type { Weights } from '../../../src/summarization/models/linear-model.js';
import type { ScoredSegment } from '../../../src/ask/selection/segment-scoring.js';
import type { LabelledRetrieval } from './retrievals.js';
import { fitSoftmaxRanker, type RankingExample } from './softmax-ranker.js';

type RankedQuestion = LabelledRetrieval & { candidates: ScoredSegment[] };

/** Fits the ranking model, then the answerability model on the best segments under that ranking. */
export function trainModels(
  retrievals: LabelledRetrieval[]
): Record<'ranking' | 'answerability', Weights> {
  const questions = retrievals
    .map(retrieval => ({
      ...retrieval,
      candidates: rankSegments(matchExcerpts(retrieval.input), retrieval.input.query),
    }))
    // Interleaves the data sets, because the ranker updates its weights after each question.
    .sort((a, b) => (a.question.length % 10) - (b.question.length % 10));
  const ranking = fitSoftmaxRanker(
    questions.map(({ candidates, evidenceSegmentIds }) =>
      candidates.map(({ features, segment }) => ({
        features,
        isCorrect: evidenceSegmentIds.includes(segment.id),
      }))
    )
  );
  const answerability = fitSoftmaxRanker(
    questions.map(question => listAnswerabilityExamples(question, ranking))
  );
  return { ranking, answerability };
}

/** Ranks answering against "not found", whose logit is 0. That is logistic regression. */
function listAnswerabilityExamples(
  { input, candidates, evidenceSegmentIds }: RankedQuestion,
  ranking: Weights
): RankingExample[] {
  const ranked = candidates
    .map(candidate => ({ ...candidate, score: computeLogit(ranking, candidate.features) }))
    .sort((a, b) => b.score - a.score);
  const best = findBestAnswer(ranked);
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
