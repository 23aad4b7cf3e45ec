export interface ErrorCount {
  errorCount: number;
  totalCount: number;
}

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const FILLERS = new Set('uh um mm hmm mhm huh er ah hm'.split(' '));
const EXPANSIONS = new Map([
  ['ok', ['okay']],
  ['kay', ['okay']],
  ['gonna', ['going', 'to']],
  ['wanna', ['want', 'to']],
  ['alright', ['all', 'right']],
  ['mr', ['mister']],
  ['mrs', ['missus']],
]);

/** Returns the word edit distance between the normalized texts, and the reference word count. */
export function countWordErrors(referenceText: string, recognizedText: string): ErrorCount {
  const referenceWords = normalizeWords(referenceText);
  return {
    errorCount: computeEditDistance(referenceWords, normalizeWords(recognizedText)),
    totalCount: referenceWords.length,
  };
}

function normalizeWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/\d/g, digit => ` ${DIGIT_WORDS[Number(digit)]} `)
    .replace(/['’_]/g, '')
    .split(/[^\p{L}]+/u)
    .filter(word => word !== '' && !FILLERS.has(word))
    .flatMap(word => EXPANSIONS.get(word) ?? word);
}

function computeEditDistance(source: string[], target: string[]): number {
  let previousRow = Array.from({ length: target.length + 1 }, (_, column) => column);
  for (const [rowIndex, sourceWord] of source.entries()) {
    const row = [rowIndex + 1];
    for (const [column, targetWord] of target.entries()) {
      const substitutionCost = previousRow[column]! + Number(sourceWord !== targetWord);
      row.push(Math.min(substitutionCost, previousRow[column + 1]! + 1, row[column]! + 1));
    }
    previousRow = row;
  }
  return previousRow[target.length]!;
}
