export const RATINGS = ['up', 'down', 'none'] as const;
export type Rating = (typeof RATINGS)[number];

export const NOT_FOUND_TEXT = "I couldn't find that in your contexts";
export const SOURCE_REMOVED_TEXT = 'Source removed';
