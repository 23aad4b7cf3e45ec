import { askQuestion } from '../support/ask.js';
import { MEMBERS, OWNER, READERS, type AccessCases } from './access-case.js';
import { queryWorkspace } from './requests.js';
import type { Scenario } from './scenario.js';

const QUESTION = 'What is the code word?';

const askAsOwner = ({ owner, workspace }: Scenario) =>
  askQuestion(owner, QUESTION, { workspaceId: workspace.id });

export const askCases: AccessCases = {
  askQuestion: {
    allowed: MEMBERS,
    buildRequest: ({ workspace, space }) => ({
      body: {
        workspaceId: workspace.id,
        scope: 'space',
        scopeId: space.id,
        question: QUESTION,
        timeZone: 'UTC',
      },
    }),
    getForeignIds: async foreign => ({
      workspaceId: foreign.workspace.id,
      scopeId: foreign.space.id,
      previousTurnId: (await askAsOwner(foreign)).id,
    }),
  },
  listAskSuggestions: {
    allowed: READERS,
    buildRequest: ({ workspace, context }) => ({
      query: { workspaceId: workspace.id, scope: 'context', scopeId: context.id },
    }),
  },
  listAskTurns: {
    allowed: MEMBERS,
    async buildRequest(scenario) {
      await askAsOwner(scenario);
      return queryWorkspace(scenario);
    },
  },
  rateAskTurn: {
    allowed: OWNER,
    buildRequest: async scenario => ({
      params: { id: (await askAsOwner(scenario)).id },
      body: { rating: 'up' },
    }),
  },
  searchSegments: {
    allowed: MEMBERS,
    buildRequest: ({ workspace }) => ({ query: { workspaceId: workspace.id, query: 'code wo' } }),
  },
};
