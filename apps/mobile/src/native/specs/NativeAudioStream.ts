import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type PlaybackEndEvent = { trackId: string; isSuccess: boolean };

/** Streams audio with MediaPlayer or AVPlayer. Calls with a released `trackId` do nothing. */
export interface Spec extends TurboModule {
  /** Resolves to the duration in milliseconds. */
  loadTrack(trackId: string, url: string): Promise<number>;
  playTrack(trackId: string): void;
  pauseTrack(trackId: string): void;
  seekTrack(trackId: string, positionMs: number): void;
  setTrackSpeed(trackId: string, speed: number): void;
  getPositionMs(trackId: string): Promise<number>;
  releaseTrack(trackId: string): void;
  readonly onPlaybackEnd: CodegenTypes.EventEmitter<PlaybackEndEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioStream');
