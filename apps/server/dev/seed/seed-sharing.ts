import type { Dependencies } from '../../src/dependencies.js';
import type { SeededTeam } from './seed-team.js';

export async function seedSharing(_dependencies: Dependencies, _team: SeededTeam): Promise<void> {}
