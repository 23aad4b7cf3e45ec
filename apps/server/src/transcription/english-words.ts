/** Word classes that the text rules use. Entries are in the form that `normalizeWord` returns. */
export const FILLERS = createWordSet('uh um erm hm hmm');
export const TITLE_ABBREVIATIONS = createWordSet('mr mrs ms dr prof st vs');
export const DIGIT_WORDS = createWordSet('zero oh one two three four five six seven eight nine');

/** Words that often open a sentence in conversation. */
export const SENTENCE_OPENERS = createWordSet(
  "and but so because okay yeah yes no well now then i i'm i'll i've we we'll we're they it's that's there's let's what how maybe"
);

/** Words that rarely end a sentence. */
export const NON_FINAL_WORDS = createWordSet(
  "a an the my our your their of to in on at by for with from and but or if because i i'm i'll we they is are was will"
);

export const QUESTION_START_PATTERN =
  /^((what|how) about|(what|how|why|where|when|who) (do|does|did|is|are|was|can|should|would)|(does|did|is|are|can|could|shall|should|will|would) (i|you|we|they|he|she|it|there)|do (you|we|they))\b/i;

export const TIME_ADVERBIAL_END_PATTERN =
  /\b(yesterday|today|tomorrow|tonight|(this|last|next|yesterday|tomorrow) (morning|afternoon|evening|night|week|month)|(mon|tues|wednes|thurs|fri|satur|sun)day)$/;

export function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/[^\p{L}\p{N}']/gu, '');
}

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}
