import { createImportQuery } from '../support/imports.js';
import { EVERYONE, MEMBERS, READERS, SIGNED_IN, type AccessCases } from './access-case.js';
import { getSignatureQuery, targetContext } from './requests.js';

export const importExportCases: AccessCases = {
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
  createExportUrl: { allowed: SIGNED_IN },
  streamAccountArchive: {
    // Only the signature authorizes. The recipient signs, and owns none of the secrets.
    allowed: EVERYONE,
    async buildRequest({ recipient }) {
      const { body } = await recipient.api.post('/me/export-url').expect(200);
      return { query: getSignatureQuery(body) };
    },
  },
};
