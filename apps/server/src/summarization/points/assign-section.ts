import { SECTIONS_BY_TYPE, type SummarySection } from '../conversation-types.js';
import { CUES_BY_FRAME } from '../cues/commitment-cues.js';
import { DECISION_LEADS } from '../cues/decision-cues.js';
import { EXPLICIT_SECTION_CUES, REASSURANCES } from '../cues/section-cues.js';
import { predictProbability } from '../models/linear-model.js';
import type { DescribedSentence } from '../models/sentence-features.js';
import type { SummarizationModels } from '../models/trained-models.js';
import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { isDictation } from '../text/formalities.js';
import { isTimeWord } from '../text/noun-phrases.js';
import { findPhrases, hasPhrase } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';

export interface SectionAssignment {
  sentence: Sentence;
  section: SummarySection;
  score: number;
}

/** Sections that are filled mainly from the commitments. */
export const COMMITMENT_SECTIONS: SummarySection[] = ['next_steps', 'follow_ups'];

const PROBLEM_SECTIONS: SummarySection[] = ['blockers', 'concerns', 'objections'];
const EXPLICIT_CUE_BONUS = 0.6;

/** Returns the likeliest of `sections` for a sentence, or nothing when it cannot be a point. */
export function assignSection(
  conversation: Conversation,
  { sentence, features }: DescribedSentence,
  sections: SummarySection[],
  weightsBySection: SummarizationModels['section']
): SectionAssignment[] {
  const assignments = sections.map(section => {
    const bonus = hasExplicitCue(sentence, section) ? EXPLICIT_CUE_BONUS : 0;
    return {
      sentence,
      section,
      score: predictProbability(weightsBySection[section], features) + bonus,
    };
  });
  return sortByScore(assignments)
    .slice(0, 1)
    .filter(assignment => isEligible(conversation, assignment));
}

export function hasExplicitCue({ tokens }: Sentence, section: SummarySection): boolean {
  const cues = EXPLICIT_SECTION_CUES[section];
  return (
    cues !== undefined &&
    findPhrases(tokens, cues).some(({ start }) => tokens[start - 1]?.word !== 'not')
  );
}

function isEligible(conversation: Conversation, { sentence, section }: SectionAssignment): boolean {
  const { tokens, speaker, isQuestion } = sentence;
  if (isQuestion) return section === 'objections';
  if (isDictation(tokens)) return false;
  if (COMMITMENT_SECTIONS.includes(section)) {
    // A pledge that is not among the commitments was hedged or withdrawn, so it is no next step.
    const isPlan =
      tokens.some(isTimeWord) ||
      hasPhrase(tokens, DECISION_LEADS) ||
      hasExplicitCue(sentence, section);
    return isPlan && !hasPhrase(tokens, CUES_BY_FRAME.pledge);
  }
  if (SECTIONS_BY_TYPE.interview.includes(section) && speaker === conversation.mainQuestioner) {
    // The interviewer's answers describe the job, not the candidate.
    return !getPreceding(conversation, sentence, 1).some(
      other => other.isQuestion && other.speaker !== speaker
    );
  }
  const isReassurance =
    hasPhrase(tokens, REASSURANCES) && !tokens.some(({ word }) => word === 'but');
  return !(isReassurance && PROBLEM_SECTIONS.includes(section));
}
