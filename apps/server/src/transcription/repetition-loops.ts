import { DIGIT_WORDS, normalizeWord } from './english-words.js';

const MIN_PHRASE_REPEAT_COUNT = 4;
/** Dictated numbers repeat digits legitimately. */
const MIN_DIGIT_REPEAT_COUNT = 13;
const CHARACTER_LOOP_PATTERN = new RegExp(`(\\S{1,12}?)\\1{${MIN_DIGIT_REPEAT_COUNT - 1},}`, 'gu');

/** Reduces each repetition loop in recognizer output to one occurrence of the repeated part. */
export function collapseRepetitionLoops(text: string): string {
  const words = text.replace(CHARACTER_LOOP_PATTERN, '$1').split(' ');
  const normalizedWords = words.map(normalizeWord);
  const keptWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const loop = findLeadingLoop(normalizedWords.slice(index));
    keptWords.push(...words.slice(index, index + (loop?.period ?? 1)));
    index += loop?.wordCount ?? 1;
  }
  return keptWords.join(' ');
}

function findLeadingLoop(words: string[]): { period: number; wordCount: number } | null {
  for (let period = 1; period * MIN_PHRASE_REPEAT_COUNT <= words.length; period++) {
    let periodicCount = period;
    while (words[periodicCount] === words[periodicCount - period]) periodicCount++;

    const repeatCount = Math.floor(periodicCount / period);
    const isNumber = words.slice(0, period).every(isDigitWord);
    if (repeatCount < (isNumber ? MIN_DIGIT_REPEAT_COUNT : MIN_PHRASE_REPEAT_COUNT)) continue;
    // A loop that hits the recognizer's token limit ends in a partial repeat.
    const reachesEnd = periodicCount === words.length;
    return { period, wordCount: reachesEnd ? periodicCount : repeatCount * period };
  }
  return null;
}

function isDigitWord(word: string): boolean {
  return DIGIT_WORDS.has(word) || /^\d+$/.test(word);
}
