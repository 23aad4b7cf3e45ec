import { parseVTTTimestamp, tokenizeVTTCue, VTTCue, type VTTNode } from 'media-captions';

import { BadRequestError } from '../../http/errors.js';
import { extractSpeakerLabels } from './speaker-labels.js';
import type { Utterance } from './utterance.js';

/** Also matches damaged times, so that they are reported and not skipped. */
const TIMING_LINE = /^(\d+:\S{1,20}?) ?[-–—]{1,3}> ?(\S*)/;
const METADATA_BLOCK = /^(NOTE|STYLE|REGION)(\s|$)/;
const CUE_IDENTIFIER = /^[\w/-]*\d$/;
const LITERAL_ANGLE_BRACKET = /<(?![/a-z\d][^<>]*>)/gi;

export function hasCueTimings(lines: string[]): boolean {
  return lines.some(line => TIMING_LINE.test(line));
}

/**
 * Reads WebVTT or SRT. Speakers come from voice tags, or else from "Name:" prefixes. The library
 * reads the times and the markup. Its file parser is not used, because it silently drops cues of
 * zero length and text after a blank line.
 */
export function parseSubtitles(lines: string[]): Utterance[] {
  const utterances = splitCues(lines)
    .map(parseCue)
    .filter(utterance => utterance.text !== '');
  return utterances.some(utterance => utterance.speakerName)
    ? utterances
    : extractSpeakerLabels(utterances);
}

/** Returns the timing line and the text lines of each cue. */
function splitCues(allLines: string[]): string[][] {
  const blocks = allLines
    .join('\n')
    .split(/\n{2,}/)
    .filter(block => !METADATA_BLOCK.test(block));
  const lines = blocks.join('\n\n').split('\n');
  const cues: string[][] = [];
  for (const [index, line] of lines.entries()) {
    if (TIMING_LINE.test(line)) {
      cues.push([line]);
    } else if (line !== '' && !isCueIdentifier(lines, index)) {
      cues.at(-1)?.push(line);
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

function parseCue([timingLine = '', ...textLines]: string[]): Utterance {
  const [, startTime = '', endTime = ''] = TIMING_LINE.exec(timingLine.replaceAll(',', '.')) ?? [];
  const startSec = parseVTTTimestamp(startTime);
  const endSec = parseVTTTimestamp(endTime);
  if (startSec === null || endSec === null || endSec < startSec) {
    const message = `cue timing "${timingLine.slice(0, 80)}" is corrupt: expected a start time and a later end time`;
    throw new BadRequestError('invalid_cue', message);
  }

  const markup = textLines.join(' ').replace(LITERAL_ANGLE_BRACKET, '&lt;');
  const nodes = tokenizeVTTCue(new VTTCue(startSec, endSec, markup)).flatMap(flattenNode);
  return {
    speakerName: nodes.find(node => node.type === 'v')?.voice?.trim() || null,
    text: nodes
      .map(node => (node.type === 'text' ? node.data : ''))
      .join('')
      .trim(),
    startMs: Math.round(startSec * 1000),
    endMs: Math.round(endSec * 1000),
  };
}

function flattenNode(node: VTTNode): VTTNode[] {
  return node.type === 'text' ? [node] : [node, ...node.children.flatMap(flattenNode)];
}
