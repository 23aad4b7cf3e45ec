import type { EntityManager } from 'typeorm';

import { announceContextChange, announceTranscriptChange } from '../contexts/context-change.js';
import { Answer, Segment, Speaker, type Context } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import { reindexLabels } from '../retrieval/search-index.js';
import { getFirstName } from '../speakers/name-replacement.js';
import { createMentionReplacer, renameSpeaker } from '../speakers/speaker-identity.js';
import { getDisplayName } from '../speakers/speaker-view.js';
import { containsWholeWords } from '../summarization/text/whole-words.js';
import { syncTodos } from '../todos/todo-sync.js';

/**
 * Erases each speaker name in a locked context that is a copy of the user's display name. The part
 * of the name that was spoken belongs to the context's owner, and stays.
 */
export async function eraseSpeakerNames(
  transaction: Transaction,
  context: Context,
  userId: string
): Promise<void> {
  const { manager } = transaction;
  const contextId = context.id;
  for (const speaker of await manager.findBy(Speaker, { contextId, nameSourceUserId: userId })) {
    const name = await findSpokenName(manager, speaker);
    await replaceInAnswers(
      manager,
      contextId,
      createMentionReplacer(speaker, { ...speaker, name })
    );
    await renameSpeaker(manager, context, speaker, { name, nameSourceUserId: null });
  }
  await syncTodos(transaction, contextId);
  await reindexLabels(manager, contextId);
  await announceContextChange(transaction, contextId);
  await announceTranscriptChange(transaction, contextId);
}

/** Returns the speaker's full name, or else first name, if the transcript contains it. */
async function findSpokenName(manager: EntityManager, speaker: Speaker): Promise<string | null> {
  const segments = await manager.findBy(Segment, { contextId: speaker.contextId });
  const fullName = getDisplayName(speaker);
  // The letter case distinguishes the name "Will" from the verb.
  const isSpoken = (name: string): boolean =>
    segments.some(({ text }) => text.includes(name) && containsWholeWords(text, name));
  return [fullName, getFirstName(fullName)].find(isSpoken) ?? null;
}

/** Edits the stored wording of the answers that cite the context. */
async function replaceInAnswers(
  manager: EntityManager,
  contextId: string,
  replaceText: (text: string) => string
): Promise<void> {
  const answers = await manager
    .createQueryBuilder(Answer, 'answer')
    .where('answer.id IN (SELECT answer_id FROM citations WHERE context_id = :contextId)', {
      contextId,
    })
    .setLock('for_no_key_update')
    .getMany();
  for (const { id, content } of answers) {
    if (content) {
      const text = replaceText(content.text);
      // The offsets of `emphasis` do not apply to a changed text.
      const emphasis = text === content.text ? content.emphasis : [];
      const suggestions = content.suggestions.map(replaceText);
      await manager.save(Answer, { id, content: { ...content, text, emphasis, suggestions } });
    }
  }
}
