import type { Config } from '../../src/config.js';
import { User } from '../../src/database/entities/index.js';
import { closeDependencies, openDependencies } from '../../src/dependencies.js';
import { SCRIPTED_AUTO_REPLY_DELAY_MS } from './chat-scripts.js';
import { seedAskHistory } from './seed-ask-history.js';
import { seedChats } from './seed-chats.js';
import { seedConversations } from './seed-conversations.js';
import { seedRecordings } from './seed-recordings.js';
import { seedSharing } from './seed-sharing.js';
import { seedTeam } from './seed-team.js';

/** Fills a database without users with one week of a small team's work. */
export async function seedDatabase(config: Config): Promise<void> {
  const seedConfig = { ...config, autoReplyDelayMs: SCRIPTED_AUTO_REPLY_DELAY_MS };
  const dependencies = await openDependencies(seedConfig, { languageModel: null });
  try {
    if (await dependencies.dataSource.manager.exists(User)) {
      return;
    }
    const team = await seedTeam(dependencies);
    const getContext = await seedConversations(dependencies, team);
    await seedRecordings(dependencies, getContext);
    await seedSharing(dependencies, team, getContext);
    await seedAskHistory(dependencies, team);
    await seedChats(dependencies, team);
  } finally {
    await closeDependencies(dependencies);
  }
}
