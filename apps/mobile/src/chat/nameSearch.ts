/** Tells whether `query` starts at a word of one of `names`, ignoring case and accents. */
export function matchesName(query: string, names: readonly string[]): boolean {
  return names.some(name => ` ${normalizeName(name)}`.includes(` ${normalizeName(query)}`));
}

function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
