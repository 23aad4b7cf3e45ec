import escapeStringRegexp from 'escape-string-regexp';

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns a function that replaces each whole-word occurrence of `searchText`. */
export function createWordReplacer(
  searchText: string,
  replacementText: string,
  { ignoreCase }: { ignoreCase: boolean }
): (text: string) => string {
  const pattern = new RegExp(
    `(?<![\\p{L}\\p{N}])${escapeStringRegexp(searchText)}(?![\\p{L}\\p{N}])`,
    ignoreCase ? 'giu' : 'gu'
  );
  // A replacer function keeps `$` in `replacementText` literal.
  return text => text.replace(pattern, () => replacementText);
}
