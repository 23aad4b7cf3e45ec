import path from 'node:path';
import { MODELS_DIRECTORY } from '../../src/config.js';

export const RECOGNIZER_DIRECTORY = path.join(MODELS_DIRECTORY, 'recognizer');
