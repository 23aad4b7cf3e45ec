import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runWithTemporaryApi } from '../../../dev/temporary-api.js';
import { SERVER_DIRECTORY } from '../../../src/config.js';
import { getDataDirectory } from '../../summarization/labelled-conversations.js';
import type { LabelledRetrieval } from './retrievals.js';
import { trainModels } from './train-models.js';
import { collectTrainingSets } from './training-sets.js';

const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'src/ask/selection');

const dataDirectory = getDataDirectory('train:retrieval');
const retrievals: LabelledRetrieval[] = [];
await runWithTemporaryApi(async api => {
  for await (const set of collectTrainingSets(api, dataDirectory)) retrievals.push(...set);
});

for (const [modelName, weights] of Object.entries(trainModels(retrievals))) {
  const fileName = `${modelName}.weights.json`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(weights, null, 2)}\n`);
  console.log(`Wrote ${fileName}`);
}
