import { toByteArray } from 'base64-js';
import AudioRecord from 'react-native-audio-record';

import { BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from '../../capture/audioFormat';
import type { Recorder } from '../recorder';

/** Relies on the patch in patches/, with which the library writes no file and `start` can reject. */
export function createMicrophoneRecorder(
  setPlaybackBlocked: (isBlocked: boolean) => void
): Recorder {
  return {
    async start(onFrame) {
      setPlaybackBlocked(true);
      AudioRecord.init({
        sampleRate: SAMPLE_RATE_HZ,
        channels: 1,
        bitsPerSample: BYTES_PER_SAMPLE * 8,
      });
      // `on` replaces the previous listener.
      AudioRecord.on('data', base64 => onFrame(toByteArray(base64)));
      try {
        await AudioRecord.start();
      } catch (error) {
        setPlaybackBlocked(false);
        throw error;
      }
    },
    stop() {
      setPlaybackBlocked(false);
      return AudioRecord.stop();
    },
  };
}
