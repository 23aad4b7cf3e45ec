import type { Member } from '../../src/api/api.generated';
import { createFakes } from './fakes';
import { createPage, currentUser, otherUser, personalWorkspace, teamWorkspace } from './fixtures';

/** `createFakes` in which `currentUser` and `otherUser` are the members of `teamWorkspace`. */
export function createTeamFakes({ ownerId = currentUser.id } = {}) {
  const fakes = createFakes();
  const workspace = { ...teamWorkspace, ownerId, memberCount: 2 };
  const members = [currentUser, otherUser].map((user): Member => ({
    ...user,
    role: user.id === ownerId ? 'owner' : 'member',
    agentAutoReply: false,
  }));
  fakes.server.setResponse('GET /workspaces', createPage([personalWorkspace, workspace]));
  fakes.server.setResponse('GET /workspaces/:id/members', createPage(members));
  return fakes;
}
