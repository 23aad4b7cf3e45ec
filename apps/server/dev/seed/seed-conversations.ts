import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DateTime } from 'luxon';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import { Context, Space, Workspace } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createBuiltInSummarizer } from '../../src/summarization/built-in-summarizer.js';
import { createScriptedContext, type ScriptedContextFields } from '../scripted-context.js';
import { TEST_ACCOUNTS } from '../test-accounts.js';
import type { SeededTeam } from './seed-team.js';

const conversationSchema = z.object({
  ownerHandle: z.enum(TEST_ACCOUNTS.map(account => account.handle)),
  workspace: z.enum(['team', 'personal']),
  spaceName: z.string().nullable(),
  daysAgo: z.int(),
  localTime: z.iso.time(),
  segments: z.array(z.object({ speaker: z.string(), text: z.string() })),
});

/** `name` is the file name without its extension. */
type Conversation = z.output<typeof conversationSchema> & { name: string };

export type GetSeededContext = (conversationName: string) => Promise<Context>;

export async function seedConversations(
  dependencies: Dependencies,
  team: SeededTeam
): Promise<GetSeededContext> {
  const { manager } = dependencies.dataSource;
  const summarizer = createBuiltInSummarizer();
  const conversations = [
    ...(await readSeedConversations()),
    ...(await readConversations('unlabelled-conversations')),
  ];
  const contextIdByName = new Map<string, string>();
  for (const conversation of conversations) {
    const contextId = await createScriptedContext(
      { ...dependencies, summarizer },
      await resolveContextFields(manager, team, conversation),
      conversation.segments
    );
    contextIdByName.set(conversation.name, contextId);
  }

  return conversationName => {
    const id = contextIdByName.get(conversationName);
    if (!id) {
      throw new Error(`conversationName "${conversationName}" has no file in dev/seed`);
    }
    return manager.findOneByOrFail(Context, { id });
  };
}

/** Returns the conversations for which the retrieval evaluation has labelled questions. */
export function readSeedConversations(): Promise<Conversation[]> {
  return readConversations('conversations');
}

/** A conversation of today starts no later than 20 minutes ago. */
export function getStartTime({ daysAgo, localTime }: Conversation): DateTime {
  const scheduledTime = DateTime.fromISO(localTime).minus({ days: daysAgo });
  return DateTime.min(scheduledTime, DateTime.now().minus({ minutes: 20 }));
}

async function readConversations(directoryName: string): Promise<Conversation[]> {
  const directory = path.join(import.meta.dirname, directoryName);
  const fileNames = await readdir(directory);
  return Promise.all(
    fileNames.map(async fileName => {
      const content = await readFile(path.join(directory, fileName), 'utf8');
      return { ...conversationSchema.parse(JSON.parse(content)), name: path.parse(fileName).name };
    })
  );
}

async function resolveContextFields(
  manager: EntityManager,
  team: SeededTeam,
  conversation: Conversation
): Promise<ScriptedContextFields> {
  const ownerId = team.users[conversation.ownerHandle].id;
  const { id: workspaceId } =
    conversation.workspace === 'team'
      ? team.workspace
      : await manager.findOneByOrFail(Workspace, { ownerId, isPersonal: true });
  const space = conversation.spaceName
    ? await findOrCreateSpace(manager, { workspaceId, name: conversation.spaceName }, ownerId)
    : null;
  return {
    ownerId,
    workspaceId,
    spaceId: space?.id,
    startedAt: getStartTime(conversation).toJSDate(),
    timeZone: DateTime.now().zoneName,
  };
}

async function findOrCreateSpace(
  manager: EntityManager,
  fields: Pick<Space, 'workspaceId' | 'name'>,
  createdBy: string
): Promise<Space> {
  const space = await manager.findOneBy(Space, fields);
  return space ?? manager.save(manager.create(Space, { ...fields, createdBy }));
}
