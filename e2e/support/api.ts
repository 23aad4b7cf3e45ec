import { randomBytes } from 'node:crypto';

export const SERVER_URL = process.env.E2E_SERVER_URL ?? '';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Signs in through the API. The default `handle` is unique, so tests share no data. */
export async function createUser(
  displayName = 'Maya Okafor',
  handle = `user-${randomBytes(5).toString('hex')}`
) {
  const anonymousApi = createApiClient();
  const { identityToken } = await anonymousApi.post('/dev/identity-tokens', {
    handle,
    displayName,
  });
  const { sessionToken, user } = await anonymousApi.post('/auth/session', { identityToken });
  const api = createApiClient(sessionToken);
  const { items: workspaces } = await api.get('/workspaces');
  const personalWorkspace = workspaces.find(
    ({ isPersonal }: { isPersonal: boolean }) => isPersonal
  );

  return {
    id: user.id as string,
    handle,
    displayName,
    sessionToken: sessionToken as string,
    personalWorkspaceId: personalWorkspace.id as string,
    api,
  };
}

/** The owner of the seeded team. */
export const createSeededOwner = () => createUser('Maya Okafor', 'maya');

/** Each method resolves to the JSON body, and rejects unless the status is 2xx. */
function createApiClient(sessionToken?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const isBinary = body instanceof Uint8Array;
    const headers = new Headers();
    if (sessionToken) headers.set('Authorization', `Bearer ${sessionToken}`);
    if (body)
      headers.set('Content-Type', isBinary ? 'application/octet-stream' : 'application/json');

    const response = await fetch(`${SERVER_URL}${path}`, {
      method,
      headers,
      body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} responded ${response.status}: ${text}`);
    return text === '' ? undefined : JSON.parse(text);
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: object) => sendRequest('POST', path, body),
    put: (path: string, body?: object) => sendRequest('PUT', path, body),
    patch: (path: string, body?: object) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}
