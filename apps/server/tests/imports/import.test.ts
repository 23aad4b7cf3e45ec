import { readdir } from 'node:fs/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { Context } from '../../src/database/entities/index.js';
import { MAX_TEXT_FILE_BYTES } from '../../src/imports/import.constants.js';
import { importFile, importReadyContext } from '../support/imports.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('an imported transcript', () => {
  it("files the user's commitment, also with an upper-case extension", async () => {
    const user = await createUser({ displayName: 'Maya Okafor' });

    await importReadyContext(
      user,
      'Réunion.TXT',
      "Dana: We need a price.\nMaya: I'll send the quote."
    );

    expect(await listTodos(user)).toMatchObject([{ text: 'Send the quote' }]);
  });

  it('asks who the user is when the file names no speaker', async () => {
    const content = "1\n00:00:01,000 --> 00:00:02,000\nI'll send the quote.";

    const context = await importReadyContext(await createUser(), 'call.srt', content);

    expect(context.needsSpeakerConfirmation).toBe(true);
  });
});

describe.each([
  { fileName: 'empty.mp3', content: '', code: 'empty_file' },
  { fileName: 'empty.vtt', content: '', code: 'empty_file' },
  { fileName: 'text.wav', content: 'Dana: Hello.', code: 'invalid_audio' },
  {
    fileName: 'playlist.mp3',
    content: "ffconcat version 1.0\nfile 'source'",
    code: 'invalid_audio',
  },
  { fileName: 'slides.pdf', content: '%PDF', code: 'unsupported_file_type' },
  { fileName: 'large.txt', content: 'x'.repeat(MAX_TEXT_FILE_BYTES + 1), code: 'file_too_large' },
])('$fileName', ({ fileName, content, code }) => {
  it(`is refused with ${code}`, async () => {
    const response = await importFile(await createUser(), fileName, content);

    expect(response.body.error.code).toBe(code);
  });

  it('leaves no context and no stored file', async () => {
    const user = await createUser();

    await importFile(user, fileName, content);

    expect(await server.manager.countBy(Context, { ownerId: user.id })).toBe(0);
    expect(await readdir(server.config.audioDirectory)).toEqual([]);
  });
});

describe('a server without ffmpeg', () => {
  it('names ffmpeg in the error of an audio import', async () => {
    vi.stubEnv('PATH', server.config.audioDirectory);
    onTestFinished(() => void vi.unstubAllEnvs());

    const response = await importFile(await createUser(), 'call.mp3', 'ID3');

    expect(response.body.error.code).toBe('ffmpeg_missing');
  });
});
