import type { SignedUrl } from '../../src/auth/auth.schemas.js';
import type { Scenario } from './scenario.js';

export const targetContext = ({ context }: Scenario, body?: object) => ({
  params: { id: context.id },
  body,
});

export const targetWorkspace = ({ workspace }: Scenario, body?: object) => ({
  params: { id: workspace.id },
  body,
});

export const queryWorkspace = ({ workspace }: Scenario) => ({
  query: { workspaceId: workspace.id },
});

export const getSignatureQuery = ({ path }: SignedUrl) =>
  Object.fromEntries(new URLSearchParams(path.split('?')[1]));
