import {
  findHeadings,
  NAME_HEADINGS,
  parseHeadedParagraphs,
  TIMED_HEADINGS,
  type Heading,
} from './headed-paragraphs.js';
import { parseLabelledLines } from './labelled-lines.js';
import { hasSpeakerLabel } from './speaker-labels.js';
import { isHeaderField, toTextLines, type TextLine } from './text-lines.js';
import type { Utterance } from './utterance.js';

/** Reads paragraphs under "Name 0:04" or "Name:" headings, or else "Name: text" lines. */
export function parsePlainText(allLines: string[]): Utterance[] {
  const lines = toTextLines(allLines);
  const labelCount = lines.filter(
    ({ text }) => hasSpeakerLabel(text) && !isHeaderField(text)
  ).length;

  const timedHeadings = findHeadings(lines, TIMED_HEADINGS);
  const timedUtterances = parseHeadedParagraphs(lines, timedHeadings);
  const nameHeadings = findHeadings(lines, NAME_HEADINGS);
  const untimedUtterances =
    countHeadings(nameHeadings) > labelCount
      ? parseHeadedParagraphs(lines, nameHeadings)
      : parseLabelledLines(joinNameHeadings(lines, nameHeadings));

  // A single timed heading above another layout is a title that ends with a time.
  const isTimed =
    countHeadings(timedHeadings) > 1 ||
    timedUtterances.length > untimedUtterances.length + countHeadings(nameHeadings);
  return isTimed ? timedUtterances : untimedUtterances;
}

function countHeadings(headings: (Heading | null)[]): number {
  return headings.filter(heading => heading !== null).length;
}

/** Turns "Dana:" and an unlabelled line below it into one "Name: text" line. */
function joinNameHeadings(lines: TextLine[], headings: (Heading | null)[]): TextLine[] {
  const isJoined = (index: number): boolean =>
    Boolean(headings[index]) &&
    headings[index + 1] === null &&
    !hasSpeakerLabel(lines[index + 1]?.text ?? '');
  return lines.flatMap((line, index) => {
    if (isJoined(index - 1)) {
      return [];
    }
    return [isJoined(index) ? { ...line, text: `${line.text} ${lines[index + 1]?.text}` } : line];
  });
}
