import { createImportQuery } from '../support/imports.js';
import { MEMBERS, READERS, SIGNED_IN, targetContext, type AccessCases } from './access-case.js';

export const transferCases: AccessCases = {
  importContext: {
    allowed: MEMBERS,
    buildRequest: ({ workspace }) => ({
      query: createImportQuery(workspace, 'call.txt'),
      body: Buffer.from('Dana: Good morning.'),
    }),
  },
  exportContext: {
    allowed: READERS,
    buildRequest: scenario => ({ ...targetContext(scenario), query: { format: 'markdown' } }),
  },
  exportAccount: { allowed: SIGNED_IN },
};
