import { computeRms, sliceSamples } from './samples.js';
import { findMaxIndex, mapAdjacentPairs } from './sequences.js';
import { getDurationMs, getExtent, type TimeSpan } from './time-span.js';
import { measureVoiceDistance, poolVoices, type Voice, type VoiceSpan } from './voice.js';

const MAX_SPAN_MS = 6000;
/** Windows compared on each side of a candidate change. */
const CONTEXT_WINDOW_COUNT = 8;
/** A window that reaches further across the candidate belongs to neither side. */
const MAX_OVERHANG_MS = 500;
const CUT_SEARCH_RADIUS_MS = 300;
const CUT_SEARCH_STEP_MS = 20;
const MIN_SPAN_MS = 100;

/**
 * Splits a speech region wherever the embeddings of its `windows` diverge. It splits too often
 * rather than too rarely, because diarization rejoins spans of one speaker.
 */
export function splitAtVoiceChanges(
  samples: Float32Array,
  region: TimeSpan,
  windows: VoiceSpan[]
): VoiceSpan[] {
  const candidateTimesMs = mapAdjacentPairs(windows, (previous, next) =>
    Math.round((previous.startMs + next.endMs) / 2)
  );
  const distances = candidateTimesMs.map(timeMs => measureChange(region, windows, timeMs));
  const changeIndex = findMaxIndex(distances);
  const hasChange = distances.some(distance => distance > 0);
  if (!hasChange && getDurationMs(region) <= MAX_SPAN_MS) {
    return [{ ...region, ...poolVoices(windows), speechMs: getDurationMs(region) }];
  }

  const cutMs = findQuietestTime(samples, candidateTimesMs[changeIndex]!);
  return [
    ...splitAtVoiceChanges(samples, { ...region, endMs: cutMs }, windows.slice(0, changeIndex + 1)),
    ...splitAtVoiceChanges(samples, { ...region, startMs: cutMs }, windows.slice(changeIndex + 1)),
  ];
}

function measureChange(region: TimeSpan, windows: VoiceSpan[], timeMs: number): number {
  const before = windows.filter(window => window.endMs <= timeMs + MAX_OVERHANG_MS);
  const after = windows.filter(window => window.startMs >= timeMs - MAX_OVERHANG_MS);
  const marginMs = Math.min(timeMs - region.startMs, region.endMs - timeMs) - CUT_SEARCH_RADIUS_MS;
  if (before.length === 0 || after.length === 0 || marginMs < MIN_SPAN_MS) return -Infinity;

  return measureVoiceDistance(
    poolOverlappingWindows(before.slice(-CONTEXT_WINDOW_COUNT)),
    poolOverlappingWindows(after.slice(0, CONTEXT_WINDOW_COUNT))
  );
}

function poolOverlappingWindows(windows: VoiceSpan[]): Voice {
  return { ...poolVoices(windows), speechMs: getDurationMs(getExtent(windows)) };
}

/** The quietest moment near `aroundMs` is the likeliest gap between two words. */
function findQuietestTime(samples: Float32Array, aroundMs: number): number {
  const timesMs = Array.from(
    { length: (2 * CUT_SEARCH_RADIUS_MS) / CUT_SEARCH_STEP_MS + 1 },
    (_, index) => aroundMs - CUT_SEARCH_RADIUS_MS + index * CUT_SEARCH_STEP_MS
  );
  const levels = timesMs.map(timeMs => {
    const frame = { startMs: timeMs - CUT_SEARCH_STEP_MS, endMs: timeMs + CUT_SEARCH_STEP_MS };
    return computeRms(sliceSamples(samples, frame));
  });
  return timesMs[levels.indexOf(Math.min(...levels))]!;
}
