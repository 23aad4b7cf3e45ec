import { createUser, type TestUser } from '../support';
import { postMessages } from '../support/chats';
import { waitUntilReady } from '../support/contexts';

const OWNER_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const TEAMMATE_NAMES = [
  'Bartholomew Oyelaran-Fitzgerald de Souza',
  ...'Ana Chen Dev Elif Farah Goran Hana Ivo June Kofi'.split(' ').map(name => `${name} Laurent`),
];
const TITLE =
  'Quarterly business review with Internationale Nederlanden Groep about renewal pricing, security and the migration plan';
const LABEL = 'Enterprise accounts in Europe, the Middle East and Africa';
const COMMITMENT =
  'I’ll send the revised multi-year quote with the regional discounts and the updated security questionnaire to procurement by Friday.';

/** A team of 12 with a 3,000-segment context, and names near their limits. Returns its owner. */
export async function createLongContent() {
  const owner = await createUser(OWNER_NAME);
  const teammates = await Promise.all(TEAMMATE_NAMES.map(name => createUser(name)));
  const { id: workspaceId } = await owner.api.post('/workspaces', { name: LABEL });
  for (const { id: recipientId, handle, api } of teammates) {
    await owner.api.post(`/workspaces/${workspaceId}/invitees`, { handle });
    await api.post(`/workspaces/${workspaceId}/invitation/accept`);
    await owner.api.post('/topic-shares', { workspaceId, recipientId, topic: LABEL });
  }

  const { id: spaceId } = await owner.api.post('/spaces', { workspaceId, name: LABEL });
  const context = await importTranscript(owner, workspaceId);
  await owner.api.patch(`/contexts/${context.id}`, {
    title: TITLE,
    spaceId,
    topicTags: [LABEL],
    isPrivate: false,
  });

  const participantIds = teammates.map(({ id }) => id);
  const chat = await owner.api.post('/chats', { workspaceId, participantIds });
  for (const author of teammates.toReversed()) await postMessages(author, chat.id, ['On it.']);
  await postMessages(owner, chat.id, [COMMITMENT, `https://example.com/${'quote'.repeat(14)}`]);
  return owner;
}

async function importTranscript(user: TestUser, workspaceId: string) {
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `${TEAMMATE_NAMES[index % TEAMMATE_NAMES.length]}: The pilot went well.`
  );
  lines[1] = `${OWNER_NAME}: ${COMMITMENT}`;
  lines[11] = `${TEAMMATE_NAMES[0]}: I’ll book the security review tomorrow.`;
  const query = new URLSearchParams({
    workspaceId,
    fileName: 'review.txt',
    startedAt: new Date().toISOString(),
    timeZone: 'UTC',
  });
  const { id } = await user.api.post(`/contexts/import?${query}`, Buffer.from(lines.join('\n')));
  return waitUntilReady(user, id);
}
