import { Duration } from 'luxon';

import type { ContextView } from '../contexts/context.schemas.js';
import type { SegmentView } from '../segments/segment.schemas.js';
import { formatStartTime } from './start-time.js';

export function formatMarkdown(context: ContextView, segments: SegmentView[]): string {
  const paragraphs = segments.map(({ speaker, startMs, text }) => {
    const time = formatOffset(startMs, 'h:mm:ss');
    return `**${escapeMarkdown(speaker)}** (${time}): ${escapeMarkdown(text)}`;
  });
  return `${[`# ${escapeMarkdown(context.title)}`, formatStartTime(context), ...paragraphs].join('\n\n')}\n`;
}

export function formatWebVtt(segments: SegmentView[]): string {
  const cues = segments.map(({ speaker, startMs, endMs, text }) => {
    const timing = [startMs, endMs]
      .map(timeMs => formatOffset(timeMs, 'hh:mm:ss.SSS'))
      .join(' --> ');
    return `${timing}\n<v ${escapeCueText(speaker)}>${escapeCueText(text)}</v>`;
  });
  return `${['WEBVTT', ...cues].join('\n\n')}\n`;
}

function formatOffset(offsetMs: number, format: string): string {
  return Duration.fromMillis(offsetMs, { locale: 'en' }).toFormat(format);
}

/** User text never starts a line, so only inline syntax needs escaping. */
function escapeMarkdown(text: string): string {
  return joinLines(text).replace(/[\\`*_[\]<>&#~|$]/g, '\\$&');
}

function escapeCueText(text: string): string {
  return joinLines(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
