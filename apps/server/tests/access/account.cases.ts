import { Speaker } from '../../src/database/entities/index.js';
import { getTestServer } from '../support/test-server.js';
import { createAnonymousApi } from '../support/users.js';
import { EVERYONE, OWNER, SIGNED_IN, type AccessCases } from './access-case.js';

export const accountCases: AccessCases = {
  getHealth: { allowed: EVERYONE },
  getServerInfo: { allowed: SIGNED_IN },
  createSession: {
    allowed: EVERYONE,
    async buildRequest({ outsider: { handle, displayName } }) {
      const { body } = await createAnonymousApi()
        .post('/dev/identity-tokens')
        .send({ handle, displayName });
      return { body };
    },
  },
  deleteSession: { allowed: SIGNED_IN },
  getCurrentUser: { allowed: SIGNED_IN },
  updateProfile: { allowed: SIGNED_IN, buildRequest: () => ({ body: { displayName: 'Sam' } }) },
  deleteAccount: { allowed: SIGNED_IN },
  getVoiceProfile: { allowed: SIGNED_IN },
  saveVoiceProfile: {
    allowed: OWNER,
    async buildRequest({ context: { id: contextId } }) {
      await getTestServer().manager.update(Speaker, { contextId }, { embedding: [1, 0] });
      return { body: { contextId } };
    },
    getForeignIds: ({ context }) => ({ contextId: context.id }),
  },
  deleteVoiceProfile: { allowed: SIGNED_IN },
};
