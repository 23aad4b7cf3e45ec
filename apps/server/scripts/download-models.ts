import { ensureModels } from './models/ensure-models.js';
import { MODELS_DIRECTORY } from '../src/config.js';

try {
  await ensureModels();
  console.log(`Speech models are in ${MODELS_DIRECTORY}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
