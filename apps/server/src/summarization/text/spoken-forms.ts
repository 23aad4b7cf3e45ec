import {
  EXPANSION_BY_SUFFIX,
  EXPANSION_BY_WORD,
  HESITATIONS,
  IRREGULAR_PARTICIPLES,
  PRONOUN_CONTRACTIONS,
} from '../cues/spelling-cues.js';

const PUNCTUATION_MARKS = new Set('.,?!;:');
const WORD_FRAGMENT = /^([b-hj-z]|th|wh|sh)$/;

/** The last dot of "p.m." also ends the sentence, unless a lower-case word follows. */
const MERIDIEM = /\b([ap])\.m(?:\.(?=,| [a-z]))?/g;
const SPLIT_ORDINAL = /\b(the (?:twenty|thirty)) (first|second|third|[a-z]{3,5}th)\b/gi;
/** The recognizer writes "LCD" as "L. C. D.", whose dots would end the sentence. */
const SPELLED_ACRONYM = /\b[A-Z]\.(?: [A-Z]\.)+/g;
const MAX_WORD_LENGTH = 80;

/** Removes hesitations and expands contractions, so that cues need one spelling. */
export function normalizeSpeech(text: string): string {
  const words = text
    .replaceAll('’', "'")
    .replaceAll(/["“”()[\]]/g, '')
    .replaceAll(/—|…|\.\.\.| [–-] /g, ', ')
    .replaceAll(MERIDIEM, '$1m')
    .replaceAll(SPLIT_ORDINAL, '$1-$2')
    .replaceAll(SPELLED_ACRONYM, letters => letters.replaceAll(/[. ]/g, ''))
    .split(/\s+/)
    .filter(word => word !== '' && word.length <= MAX_WORD_LENGTH);
  const fluentWords = removeHesitations(words);
  return fluentWords.map((word, index) => expandWord(word, fluentWords[index + 1] ?? '')).join(' ');
}

export function splitPunctuation(word: string): { stem: string; punctuation: string } {
  let stemLength = word.length;
  while (PUNCTUATION_MARKS.has(word.charAt(stemLength - 1))) stemLength--;
  return { stem: word.slice(0, stemLength), punctuation: word.slice(stemLength) };
}

export function isPastParticiple(word: string): boolean {
  return IRREGULAR_PARTICIPLES.has(word) || /[^e]ed$/.test(word);
}

function removeHesitations(words: string[]): string[] {
  const keptWords: string[] = [];
  for (const word of words) {
    const { stem, punctuation } = splitPunctuation(word);
    if (!HESITATIONS.has(stem.toLowerCase()) && !WORD_FRAGMENT.test(stem)) {
      keptWords.push(word);
    } else if (punctuation !== '' && keptWords.at(-1)?.endsWith(',')) {
      const previousStem = splitPunctuation(keptWords.pop() ?? '').stem;
      keptWords.push(punctuation === ',' ? previousStem : previousStem + punctuation);
    }
  }
  return keptWords;
}

function expandWord(word: string, nextWord: string): string {
  const { stem, punctuation } = splitPunctuation(word);
  const expansion = EXPANSION_BY_WORD.get(stem.toLowerCase());
  if (expansion) return expansion + punctuation;
  if (!stem.includes("'")) return word;
  if (PRONOUN_CONTRACTIONS.has(stem.toLowerCase())) {
    const verb = IRREGULAR_PARTICIPLES.has(nextWord) ? 'has' : 'is';
    return `${stem.slice(0, -2)} ${verb}${punctuation}`;
  }
  if (stem.endsWith("'d") && (isPastParticiple(nextWord) || nextWord === 'better')) {
    return `${stem.slice(0, -2)} had${punctuation}`;
  }
  for (const [suffix, verb] of EXPANSION_BY_SUFFIX) {
    if (stem.toLowerCase().endsWith(suffix)) {
      return `${stem.slice(0, -suffix.length)} ${verb}${punctuation}`;
    }
  }
  return word;
}
