/** One cue or line of a transcript file. */
export interface Utterance {
  speakerName: string | null;
  text: string;
  startMs?: number;
  endMs?: number;
}
