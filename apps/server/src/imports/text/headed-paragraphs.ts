import { matchLine, NAME, SEPARATOR, TIME } from './line-patterns.js';
import { isLikelyName } from './speaker-labels.js';
import { isHeaderField, type TextLine } from './text-lines.js';
import type { Utterance } from './utterance.js';

/** "Dana  0:04" or "0:04 Dana", alone on a line. */
export const TIMED_HEADINGS = [
  new RegExp(`^${NAME}${SEPARATOR}${TIME}:?$`, 'u'),
  new RegExp(`^${NAME}: (?=[[(])${TIME}$`, 'u'),
  new RegExp(`^${TIME}${SEPARATOR}${NAME}:?$`, 'u'),
];
/** "Dana:", alone on a line. */
export const NAME_HEADINGS = [new RegExp(`^${NAME} ?[:：]$`, 'u')];

export interface Heading {
  name: string;
  startMs?: number;
}

/** Returns each line's heading, or null for a line of text. */
export function findHeadings(lines: TextLine[], patterns: RegExp[]): (Heading | null)[] {
  const candidates = lines.map((line): Heading | null => {
    const { name, startMs = line.startMs } = matchLine(patterns, line.text) ?? {};
    const isName = name && (isLikelyName(name) || line.text.includes(`[${name}]`));
    return isName && !isHeaderField(name) ? { name, startMs } : null;
  });
  // A speaker has text below at least one heading; "At 10:30" at the end of a paragraph does not.
  const speakerNames = new Set(
    candidates.filter((_, index) => candidates[index + 1] === null).map(heading => heading?.name)
  );
  return candidates.map(heading => (heading && speakerNames.has(heading.name) ? heading : null));
}

/** Assigns each line to the nearest heading above it. Lines above the first heading are dropped. */
export function parseHeadedParagraphs(
  lines: TextLine[],
  headings: (Heading | null)[]
): Utterance[] {
  const utterances: Utterance[] = [];
  let speakerName: string | null = null;
  for (const [index, { text, startMs = headings[index - 1]?.startMs }] of lines.entries()) {
    const heading = headings[index];
    if (heading) {
      speakerName = heading.name;
    } else if (speakerName) {
      utterances.push({ speakerName, text, startMs });
    }
  }
  return utterances;
}
