export interface Recorder {
  /**
   * Opens the microphone, or rejects when it is unavailable. `onFrame` receives 16 kHz mono 16-bit
   * little-endian PCM.
   */
  start(onFrame: (frame: Uint8Array) => void): Promise<void>;
  /** Releases the microphone. Resolves after the last frame, and at once when idle. */
  stop(): Promise<void>;
}
