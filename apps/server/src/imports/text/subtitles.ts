import { parseCue, TIMING_LINE, type Cue } from './cue.js';
import { extractSpeakerLabels } from './speaker-labels.js';
import { isNameLine } from './text-lines.js';
import type { Utterance } from './utterance.js';

const METADATA_BLOCK = /^(NOTE|STYLE|REGION)(\s|$)/;
const CUE_IDENTIFIER = /^[\w/-]*\d$/;

export function hasCueTimings(lines: string[]): boolean {
  return lines.some(line => TIMING_LINE.test(line));
}

/**
 * Reads WebVTT or SRT. Speakers come from voice tags, or else from "Name:" prefixes or a name on
 * each cue's first line. The library reads the times and the markup. Its file parser is not used,
 * because it silently drops cues of zero length and text after a blank line.
 */
export function parseSubtitles(lines: string[]): Utterance[] {
  const cues = splitCues(lines);
  const utterances = (hasNameLines(cues) ? cues.map(addLabelColon) : cues)
    .flatMap(parseCue)
    .filter(utterance => utterance.text !== '');
  return utterances.some(utterance => utterance.speakerName)
    ? utterances
    : extractSpeakerLabels(utterances);
}

/** Each cue starts with a name line. One name must recur, which the first line of speech rarely does. */
function hasNameLines(cues: Cue[]): boolean {
  return (
    cues.every(({ textLines }) => textLines.length > 1 && isNameLine(textLines[0])) &&
    new Set(cues.map(cue => cue.textLines[0])).size < cues.length
  );
}

function addLabelColon({ timingLine, textLines: [name, ...speechLines] }: Cue): Cue {
  return { timingLine, textLines: [`${name}:`, ...speechLines] };
}

function splitCues(allLines: string[]): Cue[] {
  const blocks = allLines
    .join('\n')
    .split(/\n{2,}/)
    .filter(block => !METADATA_BLOCK.test(block));
  const lines = blocks.join('\n\n').split('\n');
  const cues: Cue[] = [];
  for (const [index, line] of lines.entries()) {
    if (TIMING_LINE.test(line)) {
      cues.push({ timingLine: line, textLines: [] });
    } else if (line !== '' && !isCueIdentifier(lines, index)) {
      cues.at(-1)?.textLines.push(line);
    }
  }
  return cues;
}

/** An identifier starts a block, directly above the timing line or, if numbered, a blank line above. */
function isCueIdentifier(lines: string[], index: number): boolean {
  const [line = '', nextLine = '', lineAfterNext = ''] = lines.slice(index, index + 3);
  const timingCandidate = nextLine === '' && CUE_IDENTIFIER.test(line) ? lineAfterNext : nextLine;
  const isBlockStart = lines[index - 1] === '' || (/^\d+$/.test(line) && nextLine !== '');
  return isBlockStart && TIMING_LINE.test(timingCandidate);
}
