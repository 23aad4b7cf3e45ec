import type { AudioPlayer } from '../audioPlayer';
import AudioStream from '../specs/NativeAudioStream';

export interface StreamingAudioPlayer extends AudioPlayer {
  /** Stops and refuses playback: on iOS it would take the audio session from the recorder. */
  setPlaybackBlocked: (isBlocked: boolean) => void;
}

export function createStreamingAudioPlayer(): StreamingAudioPlayer {
  /** The `onEnd` callback of each playing track, by track id. */
  const endCallbacks = new Map<string, (isSuccess: boolean) => void>();
  let isPlaybackBlocked = false;
  let trackCount = 0;

  function reportEnd(trackId: string, isSuccess: boolean): void {
    const onEnd = endCallbacks.get(trackId);
    endCallbacks.delete(trackId);
    onEnd?.(isSuccess);
  }

  AudioStream.onPlaybackEnd(event => reportEnd(event.trackId, event.isSuccess));

  return {
    async loadTrack(url) {
      trackCount += 1;
      const trackId = String(trackCount);
      return {
        durationMs: await AudioStream.loadTrack(trackId, url),
        play(onEnd) {
          if (isPlaybackBlocked) return onEnd(false);
          endCallbacks.set(trackId, onEnd);
          AudioStream.playTrack(trackId);
        },
        pause() {
          endCallbacks.delete(trackId);
          AudioStream.pauseTrack(trackId);
        },
        seekTo: positionMs => AudioStream.seekTrack(trackId, positionMs),
        setSpeed: speed => AudioStream.setTrackSpeed(trackId, speed),
        getPositionMs: () => AudioStream.getPositionMs(trackId),
        release() {
          endCallbacks.delete(trackId);
          AudioStream.releaseTrack(trackId);
        },
      };
    },
    setPlaybackBlocked(isBlocked) {
      isPlaybackBlocked = isBlocked;
      if (!isBlocked) return;
      for (const trackId of endCallbacks.keys()) {
        AudioStream.pauseTrack(trackId);
        reportEnd(trackId, true);
      }
    },
  };
}
