import escapeStringRegexp from 'escape-string-regexp';

interface MatchOptions {
  ignoreCase: boolean;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Checks for `searchText` as whole words, in any letter case. */
export function containsWords(text: string, searchText: string): boolean {
  return createWordPattern(searchText, { ignoreCase: true }).test(text);
}

/** Returns a function that replaces each whole-word occurrence of `searchText`. */
export function createWordReplacer(
  searchText: string,
  replacementText: string,
  options: MatchOptions
): (text: string) => string {
  const pattern = createWordPattern(searchText, options);
  // A replacer function keeps `$` in `replacementText` literal.
  return text => text.replace(pattern, () => replacementText);
}

function createWordPattern(searchText: string, { ignoreCase }: MatchOptions): RegExp {
  return new RegExp(
    `(?<![\\p{L}\\p{N}])${escapeStringRegexp(searchText)}(?![\\p{L}\\p{N}])`,
    ignoreCase ? 'giu' : 'gu'
  );
}
