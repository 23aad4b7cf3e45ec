import type { ConversationType, SummarySection } from '../conversation-types.js';
import commitment from './commitment.weights.json' with { type: 'json' };
import conversationType from './conversation-type.weights.json' with { type: 'json' };
import decision from './decision.weights.json' with { type: 'json' };
import type { Weights } from './linear-model.js';
import section from './section.weights.json' with { type: 'json' };
import sentenceBoundary from './sentence-boundary.weights.json' with { type: 'json' };

export interface SummarizationModels {
  sentenceBoundary: Weights;
  conversationType: Record<ConversationType, Weights>;
  commitment: Weights;
  decision: Weights;
  section: Record<SummarySection, Weights>;
}

/** Written by `npm run train:summarization`. */
export const TRAINED_MODELS: SummarizationModels = {
  sentenceBoundary,
  conversationType,
  commitment,
  decision,
  section,
};
