import { InitialSchema1799452800000 } from './1799452800000-initial-schema.js';

/** In order of execution. */
export const migrations = [InitialSchema1799452800000];
