import type { AudioTrack } from '../../native/audioPlayer';
import type { Unsubscribe } from '../../native/subscription';

const POSITION_POLL_INTERVAL_MS = 200;
/** A track streams from a URL that the server signs for 15 minutes. */
const MAX_TRACK_AGE_MS = 14 * 60_000;

export interface PlaybackState {
  status: 'paused' | 'loading' | 'playing';
  positionMs: number;
  /** The end of the sample that is playing, if any. */
  stopAtMs: number | null;
  speed: number;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'paused',
  positionMs: 0,
  stopAtMs: null,
  speed: 1,
};

export interface Playback {
  getState: () => PlaybackState;
  subscribe: (listener: () => void) => Unsubscribe;
  playFrom: (positionMs: number, stopAtMs?: number) => void;
  pause: () => void;
  seekTo: (positionMs: number) => void;
  setSpeed: (speed: number) => void;
  /** Frees the native player. A later `playFrom` loads it again. */
  release: () => void;
}

interface PlaybackOptions {
  loadTrack: () => Promise<AudioTrack>;
  getTimeMs: () => number;
  onFailure: () => void;
}

/** Plays one recording. The track loads at the first `playFrom`, and again once its URL expires. */
export function createPlayback({ loadTrack, getTimeMs, onFailure }: PlaybackOptions): Playback {
  const listeners = new Set<() => void>();
  let state = INITIAL_PLAYBACK_STATE;
  let track: AudioTrack | null = null;
  let trackExpiryMs = 0;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function setState(changes: Partial<PlaybackState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function pauseTrack(): void {
    clearInterval(pollTimer);
    track?.pause();
    setState({ status: 'paused' });
  }

  function releaseTrack(): void {
    pauseTrack();
    track?.release();
    track = null;
  }

  function reportFailure(): void {
    releaseTrack();
    onFailure();
  }

  function playFrom(positionMs: number, stopAtMs: number | null = null): void {
    if (getTimeMs() >= trackExpiryMs) releaseTrack();
    setState({ status: 'loading', positionMs, stopAtMs });
    if (track) startTrack(track);
    else loadTrack().then(acceptTrack, reportFailure);
  }

  function acceptTrack(loadedTrack: AudioTrack): void {
    if (state.status !== 'loading') return loadedTrack.release();
    track = loadedTrack;
    trackExpiryMs = getTimeMs() + MAX_TRACK_AGE_MS;
    startTrack(loadedTrack);
  }

  function startTrack(activeTrack: AudioTrack): void {
    activeTrack.seekTo(state.positionMs);
    activeTrack.setSpeed(state.speed);
    activeTrack.play(handleEnd);
    setState({ status: 'playing' });
    clearInterval(pollTimer);
    pollTimer = setInterval(() => {
      activeTrack.getPositionMs().then(updatePosition, reportFailure);
    }, POSITION_POLL_INTERVAL_MS);
  }

  function updatePosition(positionMs: number): void {
    if (state.status !== 'playing') return;
    setState({ positionMs });
    if (positionMs >= (state.stopAtMs ?? Infinity)) pauseTrack();
  }

  function handleEnd(isSuccess: boolean): void {
    if (isSuccess) pauseTrack();
    else if (getTimeMs() >= trackExpiryMs) playFrom(state.positionMs, state.stopAtMs);
    else reportFailure();
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    playFrom,
    pause: pauseTrack,
    release: releaseTrack,
    seekTo: positionMs =>
      state.status === 'paused' ? setState({ positionMs }) : playFrom(positionMs),
    setSpeed(speed) {
      setState({ speed });
      track?.setSpeed(speed);
    },
  };
}
