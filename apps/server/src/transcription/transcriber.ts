import path from 'node:path';
import {
  assertModelFilesExist,
  SPEAKER_ENCODER_FILE,
  SPEECH_DETECTOR_FILE,
} from './model-files.js';
import { loadRecognizer } from './recognizer.js';
import { decodePcm, normalizeLoudness, SAMPLES_PER_MS, sliceSamples } from './samples.js';
import { loadSpeakerEncoder } from './speaker-encoder.js';
import { loadSpeechDetector } from './speech-detector.js';
import type { SpeechPiece, Transcriber } from './transcription.types.js';

export interface TranscriberOptions {
  modelsDirectory: string;
  recognizerDirectory: string;
  threadCount: number;
}

const PADDING_MS = 300;
const OPEN_ENDED_MS = 800;

/** @throws SpeechModelsMissingError when a model file is absent. */
export async function loadTranscriber(options: TranscriberOptions): Promise<Transcriber> {
  const detectorPath = path.join(options.modelsDirectory, SPEECH_DETECTOR_FILE);
  const encoderPath = path.join(options.modelsDirectory, SPEAKER_ENCODER_FILE);
  assertModelFilesExist([detectorPath, encoderPath]);
  const recognizer = await loadRecognizer(options.recognizerDirectory, options.threadCount);
  const encoder = await loadSpeakerEncoder(encoderPath, options.threadCount);
  const detector = loadSpeechDetector(detectorPath);

  return {
    async transcribeAudio({ pcm, startMs, isFinal }) {
      const samples = normalizeLoudness(decodePcm(pcm));
      const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
      const regions = detector.detectSpeech(samples);
      let untilMs = isFinal ? durationMs : Math.max(0, durationMs - OPEN_ENDED_MS);
      const pieces: SpeechPiece[] = [];
      for (const [index, region] of regions.entries()) {
        const padded = {
          startMs: Math.max(region.startMs - PADDING_MS, regions[index - 1]?.endMs ?? 0),
          endMs: Math.min(region.endMs + PADDING_MS, regions[index + 1]?.startMs ?? durationMs),
        };
        if (region.endMs > untilMs) {
          untilMs = padded.startMs;
          break;
        }
        const text = await recognizer.recognizeSpeech(sliceSamples(samples, padded));
        if (text === '') continue;
        const embedding = await encoder.embedSpeech(sliceSamples(samples, region));
        pieces.push({
          startMs: startMs + region.startMs,
          endMs: startMs + region.endMs,
          text,
          voiceFeatures: Buffer.from(Uint8Array.from(embedding, value => Math.round(value * 255))),
        });
      }
      return { pieces, transcribedUntilMs: startMs + untilMs };
    },
  };
}
