import type { Transcript } from '../src/processing/transcript-store.js';
import type { TranscriptSegment } from '../src/summarization/summarization.types.js';

const MS_PER_WORD = 450;
const PAUSE_MS = 2000;
const ANONYMOUS_LABEL = /^Speaker \d+$/;

/** Gives written segments the times of natural speech. "Speaker N" stays without a name. */
export function createScriptedTranscript(script: TranscriptSegment[]): Transcript {
  const names = [...new Set(script.map(segment => segment.speaker))];
  let nextStartMs = 0;
  const segments = script.map(({ speaker, text }) => {
    const startMs = nextStartMs;
    const endMs = startMs + text.split(' ').length * MS_PER_WORD;
    nextStartMs = endMs + PAUSE_MS;
    return { speakerIndex: names.indexOf(speaker), startMs, endMs, text };
  });
  const speakers = names.map(name => ({
    name: ANONYMOUS_LABEL.test(name) ? null : name,
    embedding: null,
  }));
  return { speakers, segments };
}
