import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { loadDefaultTranscriber } from '../../evals/transcription/load-default-transcriber.js';
import {
  readSpeechLanguage,
  SpeechModelsMissingError,
} from '../../src/transcription/model-files.js';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'saidso-recognizer-'));
});

afterEach(() => rm(directory, { recursive: true }));

function writeManifest() {
  const manifest = { language: 'German', modelConfig: { whisper: { encoder: 'encoder.onnx' } } };
  return writeFile(path.join(directory, 'model.json'), JSON.stringify(manifest));
}

describe('loadTranscriber', () => {
  it('rejects a recognizer directory without a manifest', async () => {
    await expect(loadDefaultTranscriber({ recognizerDirectory: directory })).rejects.toThrow(
      SpeechModelsMissingError
    );
  });

  it('names a missing file that the manifest lists', async () => {
    await writeManifest();

    const loading = loadDefaultTranscriber({ recognizerDirectory: directory });

    await expect(loading).rejects.toThrow(path.join(directory, 'encoder.onnx'));
  });
});

describe('readSpeechLanguage', () => {
  it("returns the manifest's language", async () => {
    await writeManifest();

    expect(await readSpeechLanguage(directory)).toBe('German');
  });

  it('returns null without a manifest', async () => {
    expect(await readSpeechLanguage(directory)).toBeNull();
  });
});
