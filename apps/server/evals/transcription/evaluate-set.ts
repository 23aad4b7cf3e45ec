import { diarizePieces } from '../../src/transcription/diarization.js';
import { sumValues } from '../../src/transcription/sequences.js';
import { joinTimedTexts } from '../../src/transcription/time-span.js';
import type { Transcriber } from '../../src/transcription/transcription.types.js';
import { readPcm, type Clip } from './clips.js';
import { countSpeakerErrors, type SpeakerErrorCount } from './speaker-errors.js';
import { transcribeRecording } from './transcribe-recording.js';
import { countWordErrors, type ErrorCount } from './word-errors.js';

export interface SetScores {
  clipCount: number;
  wordErrorPercent: number;
  speakerErrorPercent: number;
  /** Single-speaker reference time outside every segment, which the speaker error leaves out. */
  missedSpeechPercent: number;
  exactSpeakerCountClips: number;
}

export async function evaluateSet(transcriber: Transcriber, clips: Clip[]): Promise<SetScores> {
  const wordErrors: ErrorCount[] = [];
  const speakerErrors: SpeakerErrorCount[] = [];
  let exactSpeakerCountClips = 0;

  for (const { audioPath, turns, speakerCount } of clips) {
    const pieces = await transcribeRecording(transcriber, await readPcm(audioPath));
    const { segments, speakerEmbeddings } = diarizePieces(pieces);
    wordErrors.push(countWordErrors(joinTimedTexts(turns).text, joinTimedTexts(segments).text));
    speakerErrors.push(countSpeakerErrors(turns, segments));
    if (speakerEmbeddings.length === speakerCount) exactSpeakerCountClips++;
  }

  return {
    clipCount: clips.length,
    wordErrorPercent: computeErrorPercent(wordErrors),
    speakerErrorPercent: computeErrorPercent(speakerErrors),
    missedSpeechPercent: computeErrorPercent(
      speakerErrors.map(({ missedCount, totalCount }) => ({
        errorCount: missedCount,
        totalCount: missedCount + totalCount,
      }))
    ),
    exactSpeakerCountClips,
  };
}

function computeErrorPercent(counts: ErrorCount[]): number {
  const errorCount = sumValues(counts.map(count => count.errorCount));
  const totalCount = sumValues(counts.map(count => count.totalCount));
  return Number(((100 * errorCount) / totalCount).toFixed(1));
}
