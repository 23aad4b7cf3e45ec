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
  return countTurns(headedUtterances) >= countTurns(labelledUtterances)
    ? headedUtterances
    : labelledUtterances;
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
  const bodyIndex = lines.findIndex(line => /[:：]/.test(line) && !HEADER_FIELD.test(line));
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

function countTurns(utterances: Utterance[]): number {
  return utterances.filter(
    ({ speakerName, startMs }, index) =>
      startMs !== undefined || speakerName !== utterances[index - 1]?.speakerName
  ).length;
}
