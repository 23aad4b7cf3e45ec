import { extractSpeakerLabels, isLikelyName } from './speaker-labels.js';
import type { Utterance } from './utterance.js';

const TIME = String.raw`[[(]?(?<time>\d{1,3}(?::\d{2}){1,2})(?:[.,]\d{1,3})?[\])]?`;
const NAME = String.raw`\[?(?<name>\p{L}[^:?!\]]{0,59}?)\]?`;
const SEPARATOR = String.raw`\s+(?:[-–|·]\s+)?`;

/** "Dana  0:04" or "0:04 Dana", alone on a line above the paragraph. */
const TURN_HEADINGS = [
  new RegExp(`^${NAME}${SEPARATOR}${TIME}:?$`, 'u'),
  new RegExp(`^${TIME}${SEPARATOR}${NAME}:?$`, 'u'),
];
/** "[0:04] Dana: text" or "Dana (0:04): text". */
const TIMED_LABELS = [
  new RegExp(`^${TIME}${SEPARATOR}${NAME}(?<rest>:\\s.+)$`, 'u'),
  new RegExp(`^${NAME}\\s+(?=[[(])${TIME}(?<rest>:\\s.+)$`, 'u'),
];
/** Lines such as "Date: 9 January" above the conversation are not speech. */
const HEADER_FIELD =
  /^(?:meeting |call )?(?:title|topic|subject|transcript|meeting|notes|date|time|duration|location|attendees|participants|speakers)\s*:/i;

interface TimedName {
  name: string;
  startMs: number;
  rest: string;
}

/** Reads "Name: text" lines or paragraphs under name-and-time lines. Lines above them are a header. */
export function parsePlainText(allLines: string[]): Utterance[] {
  const lines = allLines.filter(line => line !== '');
  const headedUtterances = dropHeader(parseHeadedParagraphs(lines));
  const labelledUtterances = dropHeader(parseLabelledLines(lines));
  const headingCount = headedUtterances.filter(({ startMs }) => startMs !== undefined).length;
  // A single heading above "Name: text" lines is a title that ends with a time.
  const isHeaded = headingCount > 1 || headedUtterances.length > labelledUtterances.length;
  return isHeaded ? headedUtterances : labelledUtterances;
}

function parseHeadedParagraphs(lines: string[]): Utterance[] {
  const headings = lines.map(line => matchTimedName(TURN_HEADINGS, line));
  let speakerName: string | null = null;
  return lines.flatMap((text, index) => {
    // A heading has text below it; "At 10:30" as the last line of a paragraph does not.
    if (headings[index] && headings[index + 1] === null) {
      return [];
    }
    const heading = headings[index] ? null : headings[index - 1];
    speakerName = heading?.name ?? speakerName;
    return [{ speakerName, text, startMs: heading?.startMs }];
  });
}

function parseLabelledLines(lines: string[]): Utterance[] {
  const bodyIndex = lines.findIndex(
    (line, index) =>
      /[:：]/.test(line) && !HEADER_FIELD.test(line) && !(index === 0 && hasTitle(lines))
  );
  const utterances = lines.slice(Math.max(bodyIndex, 0)).map(line => {
    const label = matchTimedName(TIMED_LABELS, line);
    return {
      speakerName: null,
      text: label ? label.name + label.rest : line,
      startMs: label?.startMs,
    };
  });
  return extractSpeakerLabels(utterances);
}

/** Tells "Acme renewal: pricing call" from speech: it is no sentence, and its label never recurs. */
function hasTitle([firstLine = '', ...otherLines]: string[]): boolean {
  const label = firstLine.slice(0, firstLine.indexOf(':'));
  const isSentence = (line: string): boolean => /[.?!…]$/.test(line);
  return (
    /^\p{L}.* /u.test(label) &&
    !isSentence(firstLine) &&
    !otherLines.some(line => line.startsWith(label)) &&
    (!isLikelyName(label) || (otherLines.length > 1 && otherLines.every(isSentence)))
  );
}

function matchTimedName(patterns: RegExp[], line: string): TimedName | null {
  const {
    name,
    time,
    rest = '',
  } = patterns.map(pattern => pattern.exec(line)?.groups).find(Boolean) ?? {};
  if (!name || !time || !isLikelyName(name)) {
    return null;
  }
  const startSec = time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return { name, startMs: startSec * 1000, rest };
}

function dropHeader(utterances: Utterance[]): Utterance[] {
  return utterances.filter(utterance => utterance.speakerName !== null);
}
