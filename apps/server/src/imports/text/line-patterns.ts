/** Sources of regular expressions with the `u` flag, which capture `time` and `name`. */
export const TIME = String.raw`[[(]?(?<time>\d{1,3}(?::\d{2}){1,2})(?:[.,]\d{1,3})?[\])]?`;
export const NAME = String.raw`\[?(?<name>\p{L}[^:：?!\]]{0,59}?)\]?`;
export const SEPARATOR = String.raw`\s+(?:[-–|·]\s+)?`;

export interface LineMatch {
  name?: string;
  startMs?: number;
  /** The capture group `rest`, or empty. */
  rest: string;
}

/** Returns the captures of the first pattern that matches `line`. */
export function matchLine(patterns: RegExp[], line: string): LineMatch | null {
  const groups = patterns.map(pattern => pattern.exec(line)?.groups).find(Boolean);
  if (!groups) {
    return null;
  }
  const { name, time, rest = '' } = groups;
  const startMs = time?.split(':').reduce((total, part) => total * 60 + Number(part) * 1000, 0);
  return { name, startMs, rest };
}

export function isSentence(line: string): boolean {
  return /[.?!…。？！]$/.test(line);
}
