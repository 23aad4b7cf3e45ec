import {
  CONVERSATION_TYPES,
  SUMMARY_SECTIONS,
  type ConversationType,
  type SummarySection,
} from '../conversation-types.js';
import commitment from './commitment.weights.json' with { type: 'json' };
import conversationType from './conversation-type.weights.json' with { type: 'json' };
import decision from './decision.weights.json' with { type: 'json' };
import discontinuity from './discontinuity.weights.json' with { type: 'json' };
import { createWeightsByLabel, type Weights } from './linear-model.js';
import section from './section.weights.json' with { type: 'json' };
import sentenceBoundary from './sentence-boundary.weights.json' with { type: 'json' };

export interface SummarizationModels {
  sentenceBoundary: Weights;
  discontinuity: Weights;
  conversationType: Record<ConversationType, Weights>;
  commitment: Weights;
  decision: Weights;
  section: Record<SummarySection, Weights>;
}

type StoredWeights = Record<string, number>;

/** Written by `npm run train:summarization`. */
export const TRAINED_MODELS: SummarizationModels = {
  sentenceBoundary: loadWeights(sentenceBoundary),
  discontinuity: loadWeights(discontinuity),
  conversationType: createWeightsByLabel(CONVERSATION_TYPES, type =>
    loadWeights(conversationType[type])
  ),
  commitment: loadWeights(commitment),
  decision: loadWeights(decision),
  section: createWeightsByLabel(SUMMARY_SECTIONS, name => loadWeights(section[name])),
};

function loadWeights(storedWeights: StoredWeights): Weights {
  return new Map(Object.entries(storedWeights));
}
