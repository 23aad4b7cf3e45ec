/** True when `text` contains `phrase` as whole words, ignoring case, accents and punctuation. */
export function containsWholeWords(text: string, phrase: string): boolean {
  const phraseWords = normalizeWords(phrase);
  return phraseWords !== '' && ` ${normalizeWords(text)} `.includes(` ${phraseWords} `);
}

export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replaceAll(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}+#]+/gu, ' ')
    .trim();
}
