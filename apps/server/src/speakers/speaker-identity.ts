import { IsNull, type EntityManager } from 'typeorm';

import { MAX_TITLE_LENGTH } from '../contexts/context.constants.js';
import { Point, Segment, Speaker, type Context, type User } from '../database/entities/index.js';
import { reindexSegment } from '../retrieval/search-index.js';
import { containsWholeWords } from '../summarization/text/whole-words.js';
import { createWordReplacer, getFirstName } from './name-replacement.js';
import { getDisplayName } from './speaker-view.js';

/** Sets the speaker's name, and updates it in the generated title and points. */
export async function renameSpeaker(
  manager: EntityManager,
  context: Context,
  speaker: Speaker,
  { name, nameSourceUserId }: Pick<Speaker, 'name' | 'nameSourceUserId'>
): Promise<void> {
  await replaceSpeakerMentions(manager, context, speaker, { ...speaker, name });
  speaker.name = name;
  speaker.nameSourceUserId = nameSourceUserId;
  await manager.save(speaker);
}

/** Makes `speaker` the member's speaker, in place of any other. */
export async function linkMember(
  manager: EntityManager,
  context: Context,
  speaker: Speaker,
  member: User
): Promise<void> {
  const previous = await manager.findOneBy(Speaker, { contextId: context.id, userId: member.id });
  if (previous?.id === speaker.id) {
    return;
  }
  if (previous && (await manager.existsBy(Segment, { speakerId: previous.id }))) {
    await unlinkMember(manager, context, previous);
  } else if (previous) {
    await absorbSpeaker(manager, previous, speaker);
  }
  speaker.userId = member.id;
  await renameSpeaker(manager, context, speaker, {
    name: member.displayName,
    nameSourceUserId: member.id,
  });
}

export async function unlinkMember(
  manager: EntityManager,
  context: Context,
  speaker: Speaker
): Promise<void> {
  speaker.userId = null;
  await renameSpeaker(manager, context, speaker, { name: null, nameSourceUserId: null });
}

/** Moves the segments and commitments of `source` to `target`, and deletes `source`. */
export async function absorbSpeaker(
  manager: EntityManager,
  source: Speaker,
  target: Speaker
): Promise<void> {
  await manager.update(Segment, { speakerId: source.id }, { speakerId: target.id });
  await manager.update(Point, { ownerSpeakerId: source.id }, { ownerSpeakerId: target.id });
  await manager.delete(Speaker, source.id);
}

/**
 * Generated text mentions a speaker by label, full name or first name. Edited text is kept, and so
 * is a name that the source segment contains: it was spoken, and can mean another person or a word.
 */
export async function replaceSpeakerMentions(
  manager: EntityManager,
  context: Context,
  previous: Speaker,
  next: Speaker
): Promise<void> {
  const replaceMentions = createMentionReplacer(previous, next);
  const points = await manager.findBy(Point, { contextId: context.id, editedAt: IsNull() });
  for (const point of points.filter(({ text }) => replaceMentions(text) !== text)) {
    const source = await manager.findOneByOrFail(Segment, { id: point.sourceSegmentId });
    if (!containsWholeWords(source.text, getShortName(previous))) {
      await manager.update(Point, point.id, { text: replaceMentions(point.text) });
      await reindexSegment(manager, source.id);
    }
  }
  if (!context.isTitleEdited) {
    context.title = replaceMentions(context.title).slice(0, MAX_TITLE_LENGTH);
    await manager.save(context);
  }
}

export function createMentionReplacer(previous: Speaker, next: Speaker): (text: string) => string {
  const options = { ignoreCase: false };
  const shortenName = createWordReplacer(getDisplayName(previous), getShortName(previous), options);
  const replaceName = createWordReplacer(getShortName(previous), getShortName(next), options);
  return text => replaceName(shortenName(text));
}

function getShortName(speaker: Speaker): string {
  return speaker.name ? getFirstName(speaker.name) : speaker.label;
}
