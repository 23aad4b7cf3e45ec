export interface AudioTrack {
  durationMs: number;
  /** `onEnd` runs when playback reaches the end (true) or fails (false). */
  play(onEnd: (isSuccess: boolean) => void): void;
  pause(): void;
  seekTo(positionMs: number): void;
  setSpeed(speed: number): void;
  getPositionMs(): Promise<number>;
  release(): void;
}

export interface AudioPlayer {
  /** `url` serves a WAV file and supports `Range`. */
  loadTrack(url: string): Promise<AudioTrack>;
}
