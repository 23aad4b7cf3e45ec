import { InitialSchema1799452800000 } from './1799452800000-initial-schema.js';
import { AddNameSourceAndListIndexes1799492130110 } from './1799492130110-add-name-source-and-list-indexes.js';

/** In order of execution. */
export const migrations = [InitialSchema1799452800000, AddNameSourceAndListIndexes1799492130110];
