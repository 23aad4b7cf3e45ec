import type { Unsubscribe } from '../../native/subscription';
import { BYTES_PER_SAMPLE, BYTES_PER_SECOND } from '../audioFormat';

const LEVEL_COUNT = 44;
const BYTES_PER_LEVEL = BYTES_PER_SECOND / 10;
const WINDOW_SAMPLES = 320;
const FLOOR_DBFS = -65;
const CEILING_DBFS = -10;
const MAX_AMPLITUDE = 32_768;
const SILENT_LEVELS: readonly number[] = new Array<number>(LEVEL_COUNT).fill(0);

/** The level meter's data. It changes ten times a second, so it stays out of the Redux store. */
export interface LevelHistory {
  addFrame: (frame: Uint8Array) => void;
  clear: () => void;
  /** Levels from 0 to 1, oldest first. */
  getLevels: () => readonly number[];
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createLevelHistory(): LevelHistory {
  const listeners = new Set<() => void>();
  let levels = SILENT_LEVELS;
  let skippedByteCount = 0;

  function setLevels(nextLevels: readonly number[]): void {
    levels = nextLevels;
    skippedByteCount = 0;
    listeners.forEach(listener => listener());
  }

  return {
    addFrame(frame) {
      if (listeners.size === 0) return;
      skippedByteCount += frame.length;
      if (skippedByteCount >= BYTES_PER_LEVEL) setLevels([...levels.slice(1), measureLevel(frame)]);
    },
    clear: () => setLevels(SILENT_LEVELS),
    getLevels: () => levels,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Maps the RMS of the frame's first samples from `FLOOR_DBFS`..`CEILING_DBFS` to 0..1. */
function measureLevel(frame: Uint8Array): number {
  const samples = new DataView(frame.buffer, frame.byteOffset, frame.length);
  const sampleCount = Math.min(WINDOW_SAMPLES, Math.floor(frame.length / BYTES_PER_SAMPLE));
  let meanSquare = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples.getInt16(index * BYTES_PER_SAMPLE, true) / MAX_AMPLITUDE;
    meanSquare += sample ** 2 / sampleCount;
  }
  const level = (10 * Math.log10(meanSquare) - FLOOR_DBFS) / (CEILING_DBFS - FLOOR_DBFS);
  return Math.min(1, Math.max(0, level));
}
