export interface AudioTrack {
  durationMs: number;
  /**
   * `onEnd` receives true when playback reaches the end or is stopped by a call, a capture or the
   * removal of headphones. It receives false when playback fails or the microphone is open.
   */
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
