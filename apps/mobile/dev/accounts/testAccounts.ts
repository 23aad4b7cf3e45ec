export interface TestAccount {
  handle: string;
  displayName: string;
  description: string;
}

export async function listTestAccounts(serverUrl: string): Promise<TestAccount[]> {
  const { items } = await requestJson<{ items: TestAccount[] }>(`${serverUrl}/dev/accounts`);
  return items;
}

/** An account that the server has not seen, which starts with an empty personal workspace. */
export function createNewAccount(): TestAccount {
  return { handle: `robin-${Date.now().toString(36)}`, displayName: 'Robin Park', description: '' };
}

export async function createIdentityToken(
  serverUrl: string,
  { handle, displayName }: TestAccount
): Promise<string> {
  const { identityToken } = await requestJson<{ identityToken: string }>(
    `${serverUrl}/dev/identity-tokens`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ handle, displayName }),
    }
  );
  return identityToken;
}

async function requestJson<Body>(url: string, options?: RequestInit): Promise<Body> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  return (await response.json()) as Body;
}
