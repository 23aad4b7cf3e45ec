import { BYTES_PER_SECOND, MAX_CAPTURE_BYTES } from '../audioFormat';
import type { CaptureProgress, CaptureWarning } from '../captureSlice';

const NO_SOUND_BYTES = 5 * BYTES_PER_SECOND;
const LIMIT_WARNING_BYTES = MAX_CAPTURE_BYTES - 5 * 60 * BYTES_PER_SECOND;

export interface ProgressTracker {
  addFrame(frame: Uint8Array): void;
  getByteCount(): number;
}

/** Counts recorded bytes, and calls `onChange` when the elapsed second or the warning changes. */
export function createProgressTracker(
  onChange: (progress: CaptureProgress) => void
): ProgressTracker {
  let byteCount = 0;
  let trailingZeroCount = 0;
  let progress: CaptureProgress = { elapsedSec: 0, warning: null };

  function getWarning(): CaptureWarning | null {
    if (trailingZeroCount >= NO_SOUND_BYTES) return 'no_sound';
    return byteCount >= LIMIT_WARNING_BYTES ? 'limit_near' : null;
  }

  return {
    addFrame(frame) {
      byteCount += frame.length;
      trailingZeroCount = frame.every(byte => byte === 0) ? trailingZeroCount + frame.length : 0;
      const elapsedSec = Math.floor(byteCount / BYTES_PER_SECOND);
      const warning = getWarning();
      if (elapsedSec === progress.elapsedSec && warning === progress.warning) return;
      progress = { elapsedSec, warning };
      onChange(progress);
    },
    getByteCount: () => byteCount,
  };
}
