import type { Dependencies } from '../../src/dependencies.js';
import type { SeededTeam } from './seed-team.js';

export async function seedChats(_dependencies: Dependencies, _team: SeededTeam): Promise<void> {}
