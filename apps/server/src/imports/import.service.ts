import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { assertWorkspaceMember } from '../authorization/workspace-access.js';
import { MAX_TITLE_LENGTH } from '../contexts/context.constants.js';
import type { ContextView } from '../contexts/context.schemas.js';
import { getContext } from '../contexts/context.service.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { BadRequestError } from '../http/errors.js';
import { enqueueNextStep } from '../processing/progress.js';
import { storeTranscript } from '../processing/transcript-store.js';
import { importAudio } from './audio/audio-import.service.js';
import {
  AUDIO_EXTENSIONS,
  MAX_AUDIO_FILE_BYTES,
  MAX_TEXT_FILE_BYTES,
  TEXT_EXTENSIONS,
} from './import.constants.js';
import type { ImportQuery } from './import.schemas.js';
import { insertImportedContext, type ImportedFields } from './imported-context.js';
import { parseTranscriptFile } from './text/transcript-file.js';

export async function importContext(
  dependencies: Dependencies,
  userId: string,
  { fileName, ...query }: ImportQuery,
  readFile: (maxBytes: number) => AsyncIterable<Buffer>
): Promise<ContextView> {
  await assertWorkspaceMember(dependencies.dataSource.manager, userId, query.workspaceId);
  const extension = path.extname(fileName).toLowerCase();
  const fields = { ...query, ownerId: userId, title: fileName.slice(0, MAX_TITLE_LENGTH) };

  let contextId: string;
  if (AUDIO_EXTENSIONS.includes(extension)) {
    contextId = await importAudio(dependencies, fields, readFile(MAX_AUDIO_FILE_BYTES));
  } else if (TEXT_EXTENSIONS.includes(extension)) {
    contextId = await importTranscript(dependencies, fields, readFile(MAX_TEXT_FILE_BYTES));
  } else {
    const supportedExtensions = [...AUDIO_EXTENSIONS, ...TEXT_EXTENSIONS].join(', ');
    const message = `fileName has the unsupported extension "${extension}"; expected one of ${supportedExtensions}`;
    throw new BadRequestError('unsupported_file_type', message);
  }
  return getContext(dependencies, userId, contextId);
}

async function importTranscript(
  dependencies: Dependencies,
  fields: ImportedFields,
  file: AsyncIterable<Buffer>
): Promise<string> {
  const { durationMs, ...transcript } = parseTranscriptFile(await buffer(file));
  return runTransaction(dependencies, async transaction => {
    const context = await insertImportedContext(transaction, {
      ...fields,
      source: 'transcript_import',
      durationSec: Math.round(durationMs / 1000),
    });
    await storeTranscript(transaction, context, transcript);
    await enqueueNextStep(transaction, context);
    return context.id;
  });
}
