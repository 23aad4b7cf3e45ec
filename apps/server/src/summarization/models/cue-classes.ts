import { CUES_BY_FRAME, HEDGES, RETRACTIONS } from '../cues/commitment-cues.js';
import * as decisionCues from '../cues/decision-cues.js';
import { NEGATIONS } from '../cues/grammar-cues.js';
import { SECTION_CUES } from '../cues/section-cues.js';
import { hasPhrase } from '../text/phrases.js';
import type { Token } from '../text/tokens.js';

const PHRASES_BY_CUE_CLASS = {
  ...SECTION_CUES,
  pledge: CUES_BY_FRAME.pledge,
  request: CUES_BY_FRAME.request,
  hedge: HEDGES,
  retraction: RETRACTIONS,
  negation: NEGATIONS,
  decisionLead: decisionCues.DECISION_LEADS,
  proposalLead: decisionCues.PROPOSAL_LEADS,
  statementLead: decisionCues.STATEMENT_LEADS,
  settlement: decisionCues.SETTLEMENTS,
  choice: decisionCues.CHOICES,
  agreement: decisionCues.AGREEMENTS,
};

export type CueClass = keyof typeof PHRASES_BY_CUE_CLASS;

export const DECISION_CUE_CLASSES: CueClass[] = [
  'decisionLead',
  'proposalLead',
  'settlement',
  'choice',
];

const CUE_CLASSES = Object.keys(PHRASES_BY_CUE_CLASS) as CueClass[];

export function findCueClasses(tokens: Token[]): CueClass[] {
  return CUE_CLASSES.filter(cueClass => hasPhrase(tokens, PHRASES_BY_CUE_CLASS[cueClass]));
}
