import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

export const SPEECH_DETECTOR_FILE = 'silero_vad.onnx';
export const SPEAKER_ENCODER_FILE = 'speaker_encoder.onnx';
export const RECOGNIZER_MANIFEST_FILE = 'model.json';

export class SpeechModelsMissingError extends Error {
  constructor(missingPaths: string[]) {
    super(`Missing speech model files: ${missingPaths.join(', ')}. Run "npm run download:models".`);
    this.name = 'SpeechModelsMissingError';
  }
}

const recognizerManifestSchema = z.object({
  /** Display name of the recognized language, such as "English". */
  language: z.string().min(1),
  /** sherpa-onnx's `modelConfig`, with file names relative to the manifest. */
  modelConfig: z.record(z.string(), z.unknown()),
});

export type RecognizerManifest = z.infer<typeof recognizerManifestSchema>;

const MODEL_FILE_PATTERN = /\.(onnx|ort|txt)$/;

export function assertModelFilesExist(filePaths: string[]): void {
  const missingPaths = filePaths.filter(filePath => !existsSync(filePath));
  if (missingPaths.length > 0) throw new SpeechModelsMissingError(missingPaths);
}

export async function readSpeechLanguage(recognizerDirectory: string): Promise<string | null> {
  const manifestPath = path.join(recognizerDirectory, RECOGNIZER_MANIFEST_FILE);
  if (!existsSync(manifestPath)) return null;
  const manifest: unknown = JSON.parse(await readFile(manifestPath, 'utf8'));
  return recognizerManifestSchema.parse(manifest).language;
}

/** Returns the manifest with absolute file paths, after checking that they exist. */
export async function readRecognizerManifest(
  recognizerDirectory: string
): Promise<RecognizerManifest> {
  const manifestPath = path.join(recognizerDirectory, RECOGNIZER_MANIFEST_FILE);
  assertModelFilesExist([manifestPath]);

  const filePaths: string[] = [];
  const resolveModelFile = (_key: string, value: unknown): unknown => {
    if (typeof value !== 'string' || !MODEL_FILE_PATTERN.test(value)) return value;
    const filePath = path.resolve(recognizerDirectory, value);
    filePaths.push(filePath);
    return filePath;
  };
  const manifest: unknown = JSON.parse(await readFile(manifestPath, 'utf8'), resolveModelFile);
  assertModelFilesExist(filePaths);
  return recognizerManifestSchema.parse(manifest);
}
