export const RATINGS = ['up', 'down', 'none'] as const;
export type Rating = (typeof RATINGS)[number];

export const NOT_FOUND_TEXT = "I couldn't find that in your contexts";
export const SOURCE_REMOVED_TEXT = 'Source removed';

/** Replaces the wording of an answer whose source was corrected. The quotes follow its text. */
export const OUTDATED_WORDING = {
  text: 'A source was edited after this answer. It now reads:',
  emphasis: [],
  suggestions: [],
};
