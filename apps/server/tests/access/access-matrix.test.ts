import { beforeAll, describe, expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';
import { createAnonymousApi } from '../support/users.js';
import { CALLERS, type AccessCase, type AccessCases, type Caller } from './access-case.js';
import { accountCases } from './account.cases.js';
import { askCases } from './ask.cases.js';
import { chatCases } from './chat.cases.js';
import { contextCases } from './context.cases.js';
import { importExportCases } from './import-export.cases.js';
import { operations, sendRequest } from './operations.js';
import { createScenario, SECRETS, type Scenario } from './scenario.js';
import { sharingCases } from './sharing.cases.js';
import { todoCases } from './todo.cases.js';
import { uploadCases } from './upload.cases.js';
import { workspaceCases } from './workspace.cases.js';

useTestServer();

const cases: AccessCases = {
  ...accountCases,
  ...workspaceCases,
  ...uploadCases,
  ...contextCases,
  ...todoCases,
  ...sharingCases,
  ...askCases,
  ...chatCases,
  ...importExportCases,
};

const READABLE_SECRETS: Partial<Record<Caller, string[]>> = {
  owner: Object.values(SECRETS),
  recipient: [SECRETS.shared],
};

function getCase(operationId: string) {
  const accessCase = cases[operationId];
  if (!accessCase) {
    throw new Error(`operationId ${operationId} has no entry in tests/access/*.cases.ts`);
  }
  return accessCase;
}

function getExpectedStatus({ allowed, statuses }: AccessCase, caller: Caller) {
  const refusalStatus = caller === 'signedOut' ? 401 : 404;
  return statuses?.[caller] ?? (allowed.includes(caller) ? '2xx' : refusalStatus);
}

function listLeakedSecrets(caller: Caller, responseBody: Buffer) {
  const responseText = responseBody.toString().toLowerCase();
  return Object.values(SECRETS)
    .filter(secret => responseText.includes(secret))
    .filter(secret => !READABLE_SECRETS[caller]?.includes(secret));
}

it('has one case for each operation in openapi.json', () => {
  const operationIds = operations.map(operation => operation.operationId);

  expect(Object.keys(cases).sort()).toEqual(operationIds.sort());
});

it.for(operations)('$operationId serves only its allowed callers', async operation => {
  const accessCase = getCase(operation.operationId);
  const scenario = await createScenario();
  const request = (await accessCase.buildRequest?.(scenario)) ?? {};

  for (const caller of CALLERS) {
    const api = caller === 'signedOut' ? createAnonymousApi() : scenario[caller].api;
    // A buffered body is searched for secrets whatever its content type.
    const response = await sendRequest(api, operation, request).responseType('blob');

    expect(response.ok ? '2xx' : response.status, caller).toBe(
      getExpectedStatus(accessCase, caller)
    );
    expect(listLeakedSecrets(caller, response.body), caller).toEqual([]);
  }
});

describe('ids in a body', () => {
  const bodyIds = operations.flatMap(operation =>
    operation.bodyIdNames.map(idName => ({ ...operation, idName }))
  );

  // These requests are refused, so they can share their data.
  let sharedScenario: Scenario;
  let foreignScenario: Scenario;

  beforeAll(async () => {
    [sharedScenario, foreignScenario] = await Promise.all([createScenario(), createScenario()]);
  });

  it.for(bodyIds)("$operationId does not accept another team's $idName", async operation => {
    const { buildRequest, getForeignIds, droppedIdNames } = getCase(operation.operationId);
    const request = await buildRequest?.(sharedScenario);
    const foreignId = (await getForeignIds?.(foreignScenario))?.[operation.idName];
    expect(foreignId, 'the value from getForeignIds').toBeDefined();

    const body = { ...request?.body, [operation.idName]: foreignId };
    const response = await sendRequest(sharedScenario.owner.api, operation, { ...request, body });

    if (droppedIdNames?.includes(operation.idName)) {
      expect(response.body[operation.idName]).toBeNull();
    } else {
      expect(response.status).toBe(404);
    }
  });
});
