const HESITATIONS = new Set(['um', 'umm', 'uh', 'uhm', 'er', 'erm', 'ah', 'eh', 'mm', 'hm', 'hmm']);

const EXPANSION_BY_WORD = new Map([
  ["can't", 'can not'],
  ['cannot', 'can not'],
  ["won't", 'will not'],
  ["shan't", 'shall not'],
  ["ain't", 'is not'],
  ["let's", 'let us'],
  ['gonna', 'going to'],
  ['wanna', 'want to'],
  ['gotta', 'got to'],
  ['hafta', 'have to'],
  ['kinda', 'kind of'],
  ['sorta', 'sort of'],
  ['lemme', 'let me'],
  ['dunno', 'do not know'],
  ['cuz', 'because'],
  ["'cause", 'because'],
  ['ok', 'okay'],
  ["'kay", 'okay'],
  ['alright', 'all right'],
]);

const EXPANSION_BY_SUFFIX = new Map([
  ["n't", 'not'],
  ["'ll", 'will'],
  ["'re", 'are'],
  ["'ve", 'have'],
  ["'m", 'am'],
  ["'d", 'would'],
]);

/** After these words, "'s" is a verb and never a possessive. */
const PRONOUN_WITH_VERB = /^(it|that|there|here|he|she|what|who|where|how)'s$/i;
const IRREGULAR_PARTICIPLE = /^(got|gotta|been|had|said|taken|gone|seen|told|sent|forgotten)$/;
const WORD_AND_PUNCTUATION = /^(.*[^.,?!;:])?(.*)$/;
const WORD_FRAGMENT = /^([b-hj-z]|th|wh|sh)$/;

/** The last dot of "p.m." also ends the sentence, unless a lower-case word follows. */
const MERIDIEM = /\b([ap])\.m(?:\.(?=,| [a-z]))?/g;
const SPLIT_ORDINAL = /\b(the (?:twenty|thirty)) (first|second|third|[a-z]{3,5}th)\b/gi;
const MAX_WORD_LENGTH = 80;

/** Removes hesitations and expands contractions, so that cues need one spelling. */
export function normalizeSpeech(text: string): string {
  const words = text
    .replaceAll('’', "'")
    .replaceAll(/["“”()[\]]/g, '')
    .replaceAll(/—|…|\.\.\.| [–-] /g, ', ')
    .replaceAll(MERIDIEM, '$1m')
    .replaceAll(SPLIT_ORDINAL, '$1-$2')
    .split(/\s+/)
    .filter(word => word !== '' && word.length <= MAX_WORD_LENGTH);
  const fluentWords = removeHesitations(words);
  return fluentWords.map((word, index) => expandWord(word, fluentWords[index + 1] ?? '')).join(' ');
}

export function splitPunctuation(word: string): { stem: string; punctuation: string } {
  const [, stem = '', punctuation = ''] = WORD_AND_PUNCTUATION.exec(word) ?? [];
  return { stem, punctuation };
}

export function isPastParticiple(word: string): boolean {
  return IRREGULAR_PARTICIPLE.test(word) || /[^e]ed$/.test(word);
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
  if (PRONOUN_WITH_VERB.test(stem)) {
    return `${stem.slice(0, -2)} ${IRREGULAR_PARTICIPLE.test(nextWord) || nextWord === 'asked' ? 'has' : 'is'}${punctuation}`;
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
