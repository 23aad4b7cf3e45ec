import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { CASES_DIRECTORY, getDataDirectory, readConversations } from '../labelled-conversations.js';
import { trainModels } from './train-models.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../src/summarization/models');

const dataDirectory = getDataDirectory('train:summarization');
const models = trainModels({
  typed: [
    ...readConversations(dataDirectory, 'typed', 'train'),
    ...readConversations(CASES_DIRECTORY, 'train'),
  ],
  ami: readConversations(dataDirectory, 'ami', 'train'),
  icsi: readConversations(dataDirectory, 'icsi', 'train'),
  primock57: readConversations(dataDirectory, 'primock57', 'train'),
});

for (const [modelName, weights] of Object.entries(models)) {
  const fileName = `${modelName.replaceAll(/[A-Z]/g, '-$&').toLowerCase()}.weights.json`;
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, fileName),
    `${JSON.stringify(weights, serializeMap)}\n`
  );
  console.log(`Wrote ${fileName}`);
}

function serializeMap(_key: string, value: unknown): unknown {
  return value instanceof Map ? Object.fromEntries(value) : value;
}
