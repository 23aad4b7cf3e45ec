export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function getDurationMs(span: TimeSpan): number {
  return span.endMs - span.startMs;
}
