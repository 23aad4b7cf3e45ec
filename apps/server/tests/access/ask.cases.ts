import type { AccessCases } from './access-case.js';

export const askCases: AccessCases = {};
