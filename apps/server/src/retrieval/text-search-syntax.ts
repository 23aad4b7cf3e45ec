/** Formats a `tsvector` literal, which PostgreSQL stores without parsing the words again. */
export function formatVector(entries: { lexeme: string; position: number }[]): string {
  return entries.map(({ lexeme, position }) => `${quoteLexeme(lexeme)}:${position}`).join(' ');
}

/** Formats a `tsquery` literal that matches any (`|`) or all (`&`) of the lexemes. */
export function formatQuery(lexemes: string[], operator: '|' | '&'): string {
  return lexemes.map(quoteLexeme).join(operator);
}

/** Formats a `tsquery` literal that matches words with all of the prefixes at one position. */
export function formatPrefixQuery(prefixes: string[]): string {
  return prefixes.map(prefix => `${quoteLexeme(prefix)}:*`).join('<0>');
}

function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}
