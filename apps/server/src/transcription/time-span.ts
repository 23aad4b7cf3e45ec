export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface TimedText extends TimeSpan {
  text: string;
}

export function getDurationMs(span: TimeSpan): number {
  return span.endMs - span.startMs;
}

/** Returns the span from the start of the first of `spans` to the end of the last. */
export function getExtent(spans: TimeSpan[]): TimeSpan {
  return { startMs: spans[0]?.startMs ?? 0, endMs: spans.at(-1)?.endMs ?? 0 };
}

export function joinTimedTexts(parts: TimedText[]): TimedText {
  return { ...getExtent(parts), text: parts.map(({ text }) => text).join(' ') };
}
