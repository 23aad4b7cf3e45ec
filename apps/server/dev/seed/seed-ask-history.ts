import { DateTime } from 'luxon';

import { askQuestion } from '../../src/ask/ask.service.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { TestHandle } from '../test-accounts.js';
import type { SeededTeam } from './seed-team.js';

const QUESTIONS: [asker: TestHandle, question: string][] = [
  ['maya', 'Who is blocked?'],
  ['maya', 'What did we decide about the set-up fee?'],
  ['theo', 'Where was the disk alert going?'],
  ['theo', 'What is Lena’s notice period?'],
  ['priya', 'What is our ninety-day retention?'],
  ['priya', 'What did we decide about the invitation?'],
  ['jonas', 'How long does the legal review take?'],
  ['jonas', 'What did the competitor quote?'],
];

export async function seedAskHistory(dependencies: Dependencies, team: SeededTeam): Promise<void> {
  for (const [asker, question] of QUESTIONS) {
    await askQuestion(dependencies, team.users[asker].id, {
      workspaceId: team.workspace.id,
      scope: 'all',
      question,
      timeZone: DateTime.now().zoneName,
    });
  }
}
