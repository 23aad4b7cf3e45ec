import type { EntityManager } from 'typeorm';

import { getContextRow, getOwnedContextId } from '../authorization/context-row-access.js';
import { isWorkspaceMember } from '../authorization/workspace-access.js';
import { editTranscript } from '../contexts/context-change.js';
import { Context, Speaker, User } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { BadRequestError, NotFoundError } from '../http/errors.js';
import {
  absorbSpeaker,
  linkMember,
  renameSpeaker,
  replaceSpeakerMentions,
  unlinkMember,
} from './speaker-identity.js';
import { appendSpeaker } from './speaker-rows.js';
import { toSpeakerView } from './speaker-view.js';
import type { SpeakerChanges, SpeakerView } from './speaker.schemas.js';

export function createSpeaker(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  name: string | null
): Promise<SpeakerView> {
  return editTranscript(dependencies, userId, contextId, async ({ manager }) =>
    toSpeakerView(await appendSpeaker(manager, { contextId, name, userId: null }))
  );
}

export async function updateSpeaker(
  dependencies: Dependencies,
  userId: string,
  speakerId: string,
  changes: SpeakerChanges
): Promise<SpeakerView> {
  const contextId = await getOwnedContextId(
    dependencies.dataSource.manager,
    userId,
    Speaker,
    speakerId
  );
  return editTranscript(dependencies, userId, contextId, async ({ manager }, context) => {
    const speaker = await getContextRow(manager, Speaker, contextId, speakerId);
    if (changes.userId) {
      await assignMember(manager, context, speaker, changes.userId);
    } else if (changes.userId === null && speaker.userId) {
      await unlinkMember(manager, context, speaker);
    }
    if (changes.name !== undefined) {
      await renameSpeaker(manager, context, speaker, {
        name: changes.name,
        nameSourceUserId: null,
      });
    }
    return toSpeakerView(speaker);
  });
}

/** Merges a speaker into the target, which inherits the name and member that it lacks. */
export async function mergeSpeaker(
  dependencies: Dependencies,
  userId: string,
  speakerId: string,
  targetSpeakerId: string
): Promise<SpeakerView> {
  const contextId = await getOwnedContextId(
    dependencies.dataSource.manager,
    userId,
    Speaker,
    speakerId
  );
  if (speakerId === targetSpeakerId) {
    throw new BadRequestError('same_speaker', `targetSpeakerId must differ from id ${speakerId}`);
  }
  return editTranscript(dependencies, userId, contextId, async ({ manager }, context) => {
    const source = await getContextRow(manager, Speaker, contextId, speakerId);
    const target = await getContextRow(manager, Speaker, contextId, targetSpeakerId);
    await absorbSpeaker(manager, source, target);
    if (!target.name) {
      target.userId ??= source.userId;
      await renameSpeaker(manager, context, target, source);
    }
    await replaceSpeakerMentions(manager, context, source, target);
    return toSpeakerView(target);
  });
}

/** Answers "Is this you?". A null `speakerId` means that the user is none of the speakers. */
export function setOwnSpeaker(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  speakerId: string | null
): Promise<void> {
  return editTranscript(dependencies, userId, contextId, async ({ manager }, context) => {
    if (speakerId) {
      const speaker = await getContextRow(manager, Speaker, contextId, speakerId);
      await assignMember(manager, context, speaker, userId);
      return;
    }
    const ownSpeaker = await manager.findOneBy(Speaker, { contextId, userId });
    // Before a confirmation, the user's speaker only holds the to-dos that they added by hand.
    if (ownSpeaker && !context.needsSpeakerConfirmation) {
      await unlinkMember(manager, context, ownSpeaker);
    }
    await manager.update(Context, contextId, { needsSpeakerConfirmation: false });
  });
}

async function assignMember(
  manager: EntityManager,
  context: Context,
  speaker: Speaker,
  memberId: string
): Promise<void> {
  if (!(await isWorkspaceMember(manager, memberId, context.workspaceId))) {
    throw new NotFoundError('member', memberId);
  }
  await linkMember(
    manager,
    context,
    speaker,
    await manager.findOneByOrFail(User, { id: memberId })
  );
  if (memberId === context.ownerId) {
    context.needsSpeakerConfirmation = false;
    await manager.save(context);
  }
}
