import path from 'node:path';

export const MODELS_DIRECTORY = path.resolve(import.meta.dirname, '../../.models');
export const RECOGNIZER_DIRECTORY = path.join(MODELS_DIRECTORY, 'recognizer');
