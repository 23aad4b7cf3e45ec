import { findMaxIndex, groupConsecutive, mapAdjacentPairs } from './sequences.js';
import { getDurationMs, getExtent, type TimeSpan } from './time-span.js';
import { measureVoiceDistance, poolVoices, type VoiceSpan } from './voice.js';

/** The audio of one recognizer call: consecutive spans, with padding on both sides. */
export interface Utterance extends TimeSpan {
  spans: VoiceSpan[];
}

export const MAX_PAUSE_MS = 1200;
const MAX_UTTERANCE_MS = 14_000;
const PADDING_MS = 300;
/** Only a clear speaker change ends an utterance, since the recognizer gains from context. */
const CLEAR_CHANGE_DISTANCE = 0.25;

/** Groups `spans` into utterances that lie within `bounds` and never overlap. */
export function planUtterances(spans: VoiceSpan[], bounds: TimeSpan): Utterance[] {
  const turns = groupConsecutive(
    spans,
    (previous, span, turn) =>
      span.startMs - previous.endMs < MAX_PAUSE_MS &&
      measureVoiceDistance(poolVoices(turn), span) < CLEAR_CHANGE_DISTANCE
  );
  return padSpanGroups(turns, bounds).flatMap(limitDuration);
}

/** Splits an utterance of two or more spans in two, preferring a long pause near its middle. */
export function bisectUtterance(utterance: Utterance): Utterance[] {
  const { spans } = utterance;
  const scores = mapAdjacentPairs(spans, (previous, next) => {
    const pauseMs = next.startMs - previous.endMs;
    const shorterSideMs = Math.min(
      previous.endMs - utterance.startMs,
      utterance.endMs - next.startMs
    );
    return (pauseMs + 1) * Math.sqrt(shorterSideMs);
  });
  return splitUtterance(utterance, [spans[findMaxIndex(scores) + 1]!]);
}

/** Splits an utterance before each of `startSpans`. */
export function splitUtterance(utterance: Utterance, startSpans: VoiceSpan[]): Utterance[] {
  const groups = groupConsecutive(utterance.spans, (_previous, span) => !startSpans.includes(span));
  return padSpanGroups(groups, utterance);
}

function limitDuration(utterance: Utterance): Utterance[] {
  if (getDurationMs(utterance) <= MAX_UTTERANCE_MS) return [utterance];
  return bisectUtterance(utterance).flatMap(limitDuration);
}

function padSpanGroups(groups: VoiceSpan[][], bounds: TimeSpan): Utterance[] {
  const midpointsMs = mapAdjacentPairs(groups.map(getExtent), (previous, next) =>
    Math.floor((previous.endMs + next.startMs) / 2)
  );
  return groups.map((spans, index) => {
    const { startMs, endMs } = getExtent(spans);
    return {
      startMs: Math.max(startMs - PADDING_MS, midpointsMs[index - 1] ?? bounds.startMs),
      endMs: Math.min(endMs + PADDING_MS, midpointsMs[index] ?? bounds.endMs),
      spans,
    };
  });
}
