import { beforeAll, describe, expect, it } from 'vitest';

import { seedDatabase } from '../../dev/seed/seed-database.js';
import { TEST_ACCOUNTS } from '../../dev/test-accounts.js';
import { Context, Workspace } from '../../src/database/entities/index.js';
import { BYTES_PER_MS } from '../../src/transcription/audio-format.js';
import { listSegments } from '../support/contexts.js';
import { listItems } from '../support/lists.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { getWavPcm } from '../support/wav.js';

const server = useTestServer();

beforeAll(() => seedDatabase(server.config));

describe.each(TEST_ACCOUNTS)('the seeded account $handle', ({ handle }) => {
  it.each(['/contexts', '/todos', '/chats', '/ask-turns', '/share-requests', '/inbox'])(
    'has items in %s',
    async path => {
      const workspace = await server.manager.findOneByOrFail(Workspace, { isPersonal: false });

      const items = await listItems(await createUser({ handle }), path, workspace);

      expect(items).not.toEqual([]);
    }
  );
});

it.each(['sales_call', 'standup'] as const)(
  'seeds a %s whose recording ends within a second of its last segment',
  async type => {
    const maya = await createUser({ handle: 'maya' });
    const { id } = await server.manager.findOneByOrFail(Context, { type, source: 'capture' });
    const { body: audioUrl } = await maya.api.post(`/contexts/${id}/audio-url`).expect(200);

    const { body: wav } = await maya.api.get(audioUrl.path).responseType('blob');

    const lastSegment = (await listSegments(maya, id)).at(-1)!;
    const trailingMs = getWavPcm(wav).length / BYTES_PER_MS - lastSegment.endMs;
    expect(Math.abs(trailingMs)).toBeLessThan(1000);
  }
);
