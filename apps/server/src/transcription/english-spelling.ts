/** Compounds that the recognizer splits as 19th-century books do. Both groups form the word. */
const SPLIT_COMPOUND_PATTERNS = [
  /(?<![\p{L}-])(to)-(day|night)\b/giu,
  /\b(to)[- ](morrow)\b/gi,
  /\b(good)-(bye)\b/gi,
  /\b(week)-(ends?)\b/gi,
  // Only where "one" cannot be a numeral, as it is in "every one of them" and "any one person".
  /\b(every|any|some) (one)(?=$|[.,?!]|'s\b| (?:else|here|who|is|was|has|can|could|will|would|should|wants|needs|knows|agrees|for|to|about|by|today|tomorrow)\b(?! one))/gi,
];

/** Joins split compounds such as "To-day" and "Every one", keeping their letter case. */
export function modernizeSpelling(text: string): string {
  return SPLIT_COMPOUND_PATTERNS.reduce((result, pattern) => result.replace(pattern, '$1$2'), text);
}
