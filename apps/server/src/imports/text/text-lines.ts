import { isSentence, matchLine, TIME } from './line-patterns.js';
import { isLikelyName } from './speaker-labels.js';

const TIME_LINE = [new RegExp(`^${TIME}:?$`, 'u')];

/** Lines such as "Date: 9 January" above the conversation. */
const HEADER_FIELD =
  /^(?:meeting |call )?(?:title|topic|subject|transcript|meeting|notes|agenda|summary|keywords|date|time|duration|location|attendees|participants|speakers)\s*(?::|$)/i;

const TEAMS_STATUS_LINE = /^(.+) (?:started|stopped) transcription$/;
const OTTER_AND_MEET_FOOTERS = [
  /^Transcribed by https?:\/\/\S+$/,
  /^(?:Meeting|Transcription) ended after [\d:]+\W*$/,
  /^This editable transcript was computer generated\b/,
];

export interface TextLine {
  text: string;
  /** From a time that stands alone on the line above. */
  startMs?: number;
}

export function isHeaderField(line: string): boolean {
  return HEADER_FIELD.test(line);
}

/** Drops blank lines and exporters' notices, and attaches each bare time to a neighbouring line. */
export function toTextLines(allLines: string[]): TextLine[] {
  const lines = allLines.filter(line => line !== '' && !isExporterNotice(line));
  const times = lines.map(line => matchLine(TIME_LINE, line)?.startMs);
  const isTime = (index: number): boolean => times[index] !== undefined;
  const hasNameAboveEachTime = lines.every(
    (_line, index) => !isTime(index) || isNameLine(lines[index - 1])
  );

  return lines.flatMap((text, index): TextLine[] => {
    if (isTime(index)) {
      return [];
    }
    if (hasNameAboveEachTime) {
      return [{ text: isTime(index + 1) ? `${text} ${lines[index + 1]}` : text }];
    }
    return [{ text, startMs: times[index - 1] }];
  });
}

export function isNameLine(line = ''): boolean {
  return (
    /^\p{L}[^:：]*$/u.test(line) && !isSentence(line) && !isHeaderField(line) && isLikelyName(line)
  );
}

function isExporterNotice(line: string): boolean {
  return (
    isNameLine(TEAMS_STATUS_LINE.exec(line)?.[1]) ||
    OTTER_AND_MEET_FOOTERS.some(footer => footer.test(line))
  );
}
