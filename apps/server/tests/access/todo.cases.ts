import { MEMBERS, type AccessCases } from './access-case.js';
import { queryWorkspace } from './requests.js';

export const todoCases: AccessCases = {
  listTodos: { allowed: MEMBERS, buildRequest: queryWorkspace },
  listTodoCandidates: { allowed: MEMBERS, buildRequest: queryWorkspace },
  listTeamTodoMembers: { allowed: MEMBERS, buildRequest: queryWorkspace },
  listTeamTodos: {
    allowed: MEMBERS,
    buildRequest: ({ workspace, owner }) => ({
      query: { workspaceId: workspace.id, memberId: owner.id },
    }),
  },
};
