import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DateTime } from 'luxon';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import { Space, Workspace } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createBuiltInSummarizer } from '../../src/summarization/built-in-summarizer.js';
import { createScriptedContext } from '../scripted-context.js';
import { TEST_ACCOUNTS } from '../test-accounts.js';
import type { SeededTeam } from './seed-team.js';

const CONVERSATIONS_DIRECTORY = path.join(import.meta.dirname, 'conversations');

const conversationSchema = z.object({
  ownerHandle: z.enum(TEST_ACCOUNTS.map(account => account.handle)),
  workspace: z.enum(['team', 'personal']),
  spaceName: z.string().nullable(),
  daysAgo: z.int(),
  localTime: z.iso.time(),
  segments: z.array(z.object({ speaker: z.string(), text: z.string() })),
});

type Conversation = z.output<typeof conversationSchema>;

export async function seedConversations(
  dependencies: Dependencies,
  team: SeededTeam
): Promise<void> {
  const { manager } = dependencies.dataSource;
  const summarizer = createBuiltInSummarizer();
  for (const conversation of await readSeedConversations()) {
    const ownerId = team.users[conversation.ownerHandle].id;
    const { id: workspaceId } =
      conversation.workspace === 'team'
        ? team.workspace
        : await manager.findOneByOrFail(Workspace, { ownerId, isPersonal: true });
    const space = conversation.spaceName
      ? await findOrCreateSpace(manager, { workspaceId, name: conversation.spaceName }, ownerId)
      : null;
    const startedAt = getStartTime(conversation);
    await createScriptedContext(
      { ...dependencies, summarizer },
      {
        ownerId,
        workspaceId,
        spaceId: space?.id,
        startedAt: startedAt.toJSDate(),
        timeZone: DateTime.now().zoneName,
      },
      conversation.segments
    );
  }
}

export async function readSeedConversations(): Promise<Conversation[]> {
  const fileNames = await readdir(CONVERSATIONS_DIRECTORY);
  return Promise.all(
    fileNames.map(async fileName => {
      const content = await readFile(path.join(CONVERSATIONS_DIRECTORY, fileName), 'utf8');
      return conversationSchema.parse(JSON.parse(content));
    })
  );
}

/** A conversation of today starts no later than 20 minutes ago. */
export function getStartTime({ daysAgo, localTime }: Conversation): DateTime {
  const scheduledTime = DateTime.fromISO(localTime).minus({ days: daysAgo });
  return DateTime.min(scheduledTime, DateTime.now().minus({ minutes: 20 }));
}

async function findOrCreateSpace(
  manager: EntityManager,
  fields: Pick<Space, 'workspaceId' | 'name'>,
  createdBy: string
): Promise<Space> {
  const space = await manager.findOneBy(Space, fields);
  return space ?? manager.save(manager.create(Space, { ...fields, createdBy }));
}
