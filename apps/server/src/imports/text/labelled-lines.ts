import { isSentence, matchLine, NAME, SEPARATOR, TIME } from './line-patterns.js';
import { extractSpeakerLabels, isLikelyName } from './speaker-labels.js';
import { isHeaderField, type TextLine } from './text-lines.js';
import type { Utterance } from './utterance.js';

/** "[0:04] Dana: text" or "Dana (0:04): text". */
const TIMED_LABELS = [
  new RegExp(`^${TIME}${SEPARATOR}${NAME}(?<rest>:\\s.+)$`, 'u'),
  new RegExp(`^${NAME}\\s+(?=[[(])${TIME}(?<rest>:\\s.+)$`, 'u'),
];

/** Reads "Name: text" lines. Lines above the first one are dropped. */
export function parseLabelledLines(lines: TextLine[]): Utterance[] {
  const texts = lines.map(line => line.text);
  const bodyIndex = texts.findIndex(
    (text, index) => /[:：]/.test(text) && !isHeaderField(text) && !(index === 0 && hasTitle(texts))
  );
  const utterances = lines.slice(Math.max(bodyIndex, 0)).map(toUtterance);
  return extractSpeakerLabels(utterances).filter(utterance => utterance.speakerName !== null);
}

/** Moves the time of a timed label from the text to `startMs`. */
function toUtterance(line: TextLine): Utterance {
  const { name, startMs, rest } = matchLine(TIMED_LABELS, line.text) ?? {};
  return name && isLikelyName(name)
    ? { speakerName: null, text: name + rest, startMs }
    : { speakerName: null, ...line };
}

/** Detects a title such as "Acme renewal: pricing call": not a sentence, with a unique label. */
function hasTitle([firstLine = '', ...otherLines]: string[]): boolean {
  const label = firstLine.slice(0, firstLine.indexOf(':'));
  return (
    /^\p{L}.* /u.test(label) &&
    !isSentence(firstLine) &&
    !otherLines.some(line => line.startsWith(label)) &&
    (!isLikelyName(label) || (otherLines.length > 1 && otherLines.every(isSentence)))
  );
}
