import compromise from 'compromise';

// compromise is too slow for whole transcripts, so it only answers questions about single words.

type Lexicon = Record<string, string | string[]>;

const { lexicon } = (compromise.model() as { one: { lexicon: Lexicon } }).one;
const TAGS_BY_WORD = new Map(Object.entries(lexicon).map(([word, tags]) => [word, [tags].flat()]));

const NAME_TAGS = ['FirstName', 'MaleName', 'FemaleName', 'LastName', 'Person'];
const PLACE_TAGS = ['Place', 'City', 'Country', 'Region', 'Demonym'];

export function isPersonName(word: string): boolean {
  return getDictionaryTags(word).some(tag => NAME_TAGS.includes(tag));
}

export function isPlaceName(word: string): boolean {
  return getDictionaryTags(word).some(tag => PLACE_TAGS.includes(tag));
}

export function isHonorific(word: string): boolean {
  return compromise(word).has('#Honorific');
}

export function isDictionaryWord(word: string): boolean {
  return getDictionaryTags(word).length > 0;
}

/** True for a known name and for a word that has no other meaning. */
export function isPossibleName(word: string): boolean {
  return /^\p{L}[\p{L}-]+$/u.test(word) && (!isDictionaryWord(word) || isPersonName(word));
}

export function conjugateThirdPerson(verb: string): string {
  const document = compromise(verb);
  document.tag('Infinitive');
  const [forms] = document.verbs().conjugate() as {
    PresentTense?: string;
  }[];
  return forms?.PresentTense ?? verb;
}

export function parseNumber(words: string): number | null {
  const values = compromise(words).numbers().get() as number[];
  return values.length === 1 ? (values[0] ?? null) : null;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getDictionaryTags(word: string): string[] {
  return TAGS_BY_WORD.get(word.toLowerCase()) ?? [];
}
