/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the range of each match. `pattern` needs the global flag. */
export function findRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Replaces the matches with spaces, which keeps the offsets of the remaining text. */
export function maskMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, match => ' '.repeat(match.length));
}
