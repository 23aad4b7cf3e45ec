import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runWithTemporaryApi } from '../../../dev/temporary-api.js';
import { SERVER_DIRECTORY } from '../../../src/config.js';
import { getDataDirectory } from '../../summarization/labelled-conversations.js';
import { trainModels } from './train-models.js';
import { collectTrainingSet } from './training-set.js';

const OUTPUT_PATH = path.join(SERVER_DIRECTORY, 'src/ask/ranking/linear-models.weights.json');

const dataDirectory = getDataDirectory('train:retrieval');
const retrievals = await runWithTemporaryApi(api => collectTrainingSet(api, dataDirectory));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(trainModels(retrievals), null, 2)}\n`);
console.log(`Wrote ${OUTPUT_PATH} from ${retrievals.length} questions`);
