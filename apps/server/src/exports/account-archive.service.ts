import { makeZip } from 'client-zip';

import type { SignedUrl } from '../auth/auth.schemas.js';
import { findSignerId, signUrl } from '../auth/signed-url.js';
import { iterateOwnedContexts } from '../authorization/context-access.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import { createWavFile } from '../playback/wav-file.js';
import { listAudioChunks } from '../storage/recorded-audio.js';
import { streamAccountJson } from './account-json.service.js';
import { ACCOUNT_JSON_FILE_NAME } from './file-name.js';

export const ARCHIVE_PATH = '/me/export.zip';
/** Short, because the URL enters a browser's history. A download that has started outlasts it. */
export const ARCHIVE_URL_LIFETIME_MS = 5 * 60_000;

interface ArchiveEntry {
  name: string;
  input: AsyncIterable<string | Uint8Array>;
}

export function createArchiveUrl(
  dependencies: Dependencies,
  sessionId: string
): Promise<SignedUrl> {
  return signUrl(dependencies, sessionId, ARCHIVE_PATH, ARCHIVE_URL_LIFETIME_MS);
}

/** Returns a ZIP stream of the signer's data and recordings, which reads its input on demand. */
export async function openAccountArchive(
  dependencies: Dependencies,
  signature: string
): Promise<AsyncIterable<Uint8Array>> {
  const userId = await findSignerId(dependencies, ARCHIVE_PATH, signature);
  if (!userId) {
    throw new NotFoundError('export', ARCHIVE_PATH);
  }
  return makeZip(iterateEntries(dependencies, userId));
}

async function* iterateEntries(
  dependencies: Dependencies,
  userId: string
): AsyncGenerator<ArchiveEntry> {
  const { dataSource, storage } = dependencies;
  yield { name: ACCOUNT_JSON_FILE_NAME, input: streamAccountJson(dependencies, userId) };
  for await (const context of iterateOwnedContexts(dataSource.manager, userId)) {
    const chunks = await listAudioChunks(dataSource.manager, context.id);
    if (chunks.length > 0) {
      const file = createWavFile(storage, context, chunks);
      const input = file.readRange({ startByte: 0, endByte: file.byteCount });
      yield { name: `recordings/${file.fileName}`, input };
    }
  }
}
