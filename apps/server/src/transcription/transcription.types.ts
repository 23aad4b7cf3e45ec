/** Recognized speech of one speaker. Times are integer offsets from the start of the recording. */
export interface SpeechPiece {
  startMs: number;
  endMs: number;
  text: string;
  /** Encoded speaker features. Callers store the bytes and pass them to `diarizePieces`. */
  voiceFeatures: Buffer;
}

export interface TranscriptionInput {
  /** PCM from `startMs`: the audio carried over from the previous call, then the new chunk. */
  pcm: Buffer;
  startMs: number;
  /** True for the last call of a recording, which holds only carried-over audio. */
  isFinal: boolean;
}

export interface TranscriptionResult {
  pieces: SpeechPiece[];
  /** The `startMs` of the next call. Audio after it holds unfinished speech. */
  transcribedUntilMs: number;
}

export interface Transcriber {
  transcribeAudio(input: TranscriptionInput): Promise<TranscriptionResult>;
}

export interface DiarizedSegment {
  /** Index into `Diarization.speakerEmbeddings`, numbered by first appearance. */
  speakerIndex: number;
  startMs: number;
  endMs: number;
  text: string;
}

export interface Diarization {
  speakerEmbeddings: number[][];
  segments: DiarizedSegment[];
}
