import { parseText, tokenizeVTTCue, type VTTCue, type VTTNode } from 'media-captions';

import { BadRequestError } from '../../http/errors.js';
import { extractSpeakerLabels } from './speaker-labels.js';
import type { Utterance } from './utterance.js';

/** Also matches a damaged timing line, so that it is reported and not skipped. */
const TIMING_LINE = /^\d+:[\d:.,]+ *[-–—]+>/m;
const CUE_SETTINGS = /(?<=--> [\d:.,]+)[ \t].*/;
const METADATA_BLOCK = /^(NOTE|STYLE|REGION)(\s|$)/;
const CUE_IDENTIFIER = /^[\w/-]*\d$/;
const LITERAL_ANGLE_BRACKET = /<(?![/a-z\d][^<>\n]*>)/gi;

export function hasCueTimings(lines: string[]): boolean {
  return lines.some(line => TIMING_LINE.test(line));
}

/** Reads WebVTT or SRT. Speakers come from voice tags, or else from "Name:" prefixes. */
export async function parseSubtitles(lines: string[]): Promise<Utterance[]> {
  const timingLines = lines.filter(line => TIMING_LINE.test(line));
  const content = listCueBlocks(lines).join('\n\n').replace(LITERAL_ANGLE_BRACKET, '&lt;');
  // The SRT parser accepts the timings of both formats, and needs no header.
  const { cues } = await parseText(content, { type: 'srt' });
  if (cues.length !== timingLines.length) {
    const message = `${timingLines.length - cues.length} of ${timingLines.length} cues are corrupt: each needs a blank line before it and an end time after its start time`;
    throw new BadRequestError('invalid_cue', message);
  }

  const utterances = cues.map(toUtterance).filter(utterance => utterance.text !== '');
  return utterances.some(utterance => utterance.speakerName)
    ? utterances
    : extractSpeakerLabels(utterances);
}

/** Drops headers, metadata and settings, and rejoins cue text that blank lines have split off. */
function listCueBlocks(lines: string[]): string[] {
  const blocks = lines
    .join('\n')
    .trim()
    .split(/\n{2,}/);
  const cueBlocks: string[][] = [];
  for (const [index, block] of blocks.entries()) {
    const isIdentifier = CUE_IDENTIFIER.test(block) && blocks[index + 1]?.search(TIMING_LINE) === 0;
    if (TIMING_LINE.test(block)) {
      cueBlocks.push([block.replace(CUE_SETTINGS, '')]);
    } else if (!isIdentifier && !METADATA_BLOCK.test(block)) {
      cueBlocks.at(-1)?.push(block);
    }
  }
  return cueBlocks.map(parts => parts.join('\n'));
}

function toUtterance(cue: VTTCue): Utterance {
  const nodes = tokenizeVTTCue(cue).flatMap(flattenNode);
  const text = nodes.map(node => (node.type === 'text' ? node.data : '')).join('');
  return {
    speakerName: nodes.find(node => node.type === 'v')?.voice?.trim() || null,
    text: text.replaceAll('\n', ' ').trim(),
    startMs: Math.round(cue.startTime * 1000),
    endMs: Math.round(cue.endTime * 1000),
  };
}

function flattenNode(node: VTTNode): VTTNode[] {
  return node.type === 'text' ? [node] : [node, ...node.children.flatMap(flattenNode)];
}
