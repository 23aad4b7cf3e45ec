import { DateTime } from 'luxon';

import { askQuestion } from '../../src/ask/ask.service.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { SeededTeam } from './seed-team.js';

const QUESTIONS = ['Who is blocked?', 'What did we decide about the set-up fee?'];

export async function seedAskHistory(dependencies: Dependencies, team: SeededTeam): Promise<void> {
  for (const question of QUESTIONS) {
    await askQuestion(dependencies, team.users.maya.id, {
      workspaceId: team.workspace.id,
      scope: 'all',
      question,
      timeZone: DateTime.now().zoneName,
    });
  }
}
