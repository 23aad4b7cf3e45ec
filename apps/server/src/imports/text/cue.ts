import { parseVTTTimestamp, tokenizeVTTCue, VTTCue, type VTTNode } from 'media-captions';

import { BadRequestError } from '../../http/errors.js';
import type { Utterance } from './utterance.js';

/** Also matches damaged times, so that they are reported and not skipped. */
export const TIMING_LINE = /^(\d+:\S{1,20}?) ?[-–—]{1,3}> ?(\S*)/;
const LITERAL_ANGLE_BRACKET = /<(?![/a-z\d][^<>]*>)/gi;
const UNPADDED_TIME_FIELD = /(?<![\d.])\d(?!\d)/g;

export interface Cue {
  timingLine: string;
  textLines: string[];
}

/** Returns the cue's text without markup, as one utterance for each change of voice. */
export function parseCue({ timingLine, textLines }: Cue): Utterance[] {
  const times = parseTimingLine(timingLine);
  const markup = textLines.join(' ').replace(LITERAL_ANGLE_BRACKET, '&lt;');
  let turn: Utterance = { ...times, speakerName: null, text: '' };
  const turns = [turn];
  for (const node of flattenNodes(tokenizeVTTCue(new VTTCue(0, 0, markup)))) {
    const voice = node.type === 'v' ? node.voice?.trim() : undefined;
    if (node.type === 'text') {
      turn.text += node.data;
    } else if (voice && turn.speakerName && voice !== turn.speakerName) {
      turn = { ...times, speakerName: voice, text: '' };
      turns.push(turn);
    } else if (voice) {
      turn.speakerName = voice;
    }
  }
  return turns.map(utterance => ({ ...utterance, text: utterance.text.trim() }));
}

function parseTimingLine(timingLine: string): { startMs: number; endMs: number } {
  const [, startTime = '', endTime = ''] = TIMING_LINE.exec(timingLine) ?? [];
  const startMs = parseTimeMs(startTime);
  const endMs = parseTimeMs(endTime);
  if (startMs === null || endMs === null || endMs < startMs) {
    const message = `cue timing "${timingLine.slice(0, 80)}" is corrupt: expected a start time and a later end time`;
    throw new BadRequestError('invalid_cue', message);
  }
  return { startMs, endMs };
}

/** Also reads SRT's decimal comma and Teams' "0:1:9.500". */
function parseTimeMs(time: string): number | null {
  const seconds = parseVTTTimestamp(time.replace(',', '.').replace(UNPADDED_TIME_FIELD, '0$&'));
  return seconds === null ? null : Math.round(seconds * 1000);
}

/** Returns the nodes in document order. It is iterative, because unclosed tags nest without limit. */
function flattenNodes(rootNodes: VTTNode[]): VTTNode[] {
  const nodes: VTTNode[] = [];
  const stack = rootNodes.toReversed();
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    if (node.type !== 'text') {
      node.children.toReversed().forEach(child => stack.push(child));
    }
  }
  return nodes;
}
