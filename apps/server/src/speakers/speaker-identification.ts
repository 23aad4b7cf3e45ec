import { In, type EntityManager } from 'typeorm';

import { listMemberIds } from '../authorization/workspace-access.js';
import { User, VoiceProfile, type Context, type Speaker } from '../database/entities/index.js';
import { toTranscriptSegments, type StoredTranscript } from '../processing/summary-input.js';
import { inferSpeakerNames } from '../summarization/speaker-names.js';
import { matchVoiceProfile } from '../transcription/voice-profile.js';
import { getFirstName } from './name-replacement.js';

const NAME_COLLATOR = new Intl.Collator('en', { sensitivity: 'base' });

interface SpeakerEvidence {
  owner: User;
  otherMembers: User[];
  ownerVoiceEmbedding: number[] | null;
}

export async function loadSpeakerEvidence(
  manager: EntityManager,
  { ownerId, workspaceId }: Context
): Promise<SpeakerEvidence> {
  const memberIds = await listMemberIds(manager, workspaceId);
  const voiceProfile = await manager.findOneBy(VoiceProfile, { userId: ownerId });
  return {
    owner: await manager.findOneByOrFail(User, { id: ownerId }),
    otherMembers: await manager.findBy(User, { id: In(memberIds.filter(id => id !== ownerId)) }),
    ownerVoiceEmbedding: voiceProfile?.embedding ?? null,
  };
}

/** Returns the speakers with the names and members that the evidence supports. */
export function identifySpeakers(
  transcript: StoredTranscript,
  evidence: SpeakerEvidence
): Speaker[] {
  const { owner, otherMembers } = evidence;
  const members = [owner, ...otherMembers];
  const knownNames = members.map(member => member.displayName);
  const inferredNames = inferSpeakerNames(toTranscriptSegments(transcript), knownNames);
  const speakers = transcript.speakers.map(speaker => ({ ...speaker }));

  const voiceMatch = findOwnerByVoice(speakers, evidence);
  if (voiceMatch) {
    copyDisplayName(voiceMatch, owner);
  }
  for (const speaker of speakers) {
    const name = inferredNames.get(speaker.label);
    if (name && !speaker.name && !findByName(speakers, name)) {
      speaker.name = name;
      speaker.nameSourceUserId = members.find(member => member.displayName === name)?.id ?? null;
    }
  }

  const ownerSpeaker =
    voiceMatch ?? findOwnerByName(speakers, evidence) ?? findOnlySpeaker(speakers);
  for (const member of otherMembers) {
    const memberSpeaker = findByName(speakers, member.displayName);
    if (memberSpeaker) {
      memberSpeaker.userId = member.id;
    }
  }
  if (ownerSpeaker) {
    ownerSpeaker.userId = owner.id;
    if (!ownerSpeaker.name) {
      copyDisplayName(ownerSpeaker, owner);
    }
  }
  return speakers;
}

function copyDisplayName(speaker: Speaker, member: User): void {
  speaker.name = member.displayName;
  speaker.nameSourceUserId = member.id;
}

function findOwnerByVoice(
  speakers: Speaker[],
  { ownerVoiceEmbedding }: SpeakerEvidence
): Speaker | undefined {
  const embeddings = speakers.flatMap(({ embedding }) => (embedding?.length ? [embedding] : []));
  if (!ownerVoiceEmbedding || embeddings.length === 0) {
    return undefined;
  }
  const speakerIndex = matchVoiceProfile(ownerVoiceEmbedding, embeddings);
  return speakerIndex === null ? undefined : speakers[speakerIndex];
}

/** A first name alone identifies the owner only when no other member shares it. */
function findOwnerByName(
  speakers: Speaker[],
  { owner, otherMembers }: SpeakerEvidence
): Speaker | undefined {
  const firstName = getFirstName(owner.displayName);
  const isFirstNameShared = otherMembers.some(member =>
    isSameName(getFirstName(member.displayName), firstName)
  );
  return (
    findByName(speakers, owner.displayName) ??
    (isFirstNameShared ? undefined : findByName(speakers, firstName))
  );
}

/**
 * The only voice is the owner's, unless the conversation gives it another name. A transcript
 * without names has no voices, and says nothing about how many people spoke.
 */
function findOnlySpeaker(speakers: Speaker[]): Speaker | undefined {
  return speakers.length === 1
    ? speakers.find(speaker => !speaker.name && speaker.embedding)
    : undefined;
}

function findByName(speakers: Speaker[], name: string): Speaker | undefined {
  return speakers.find(speaker => speaker.name && isSameName(speaker.name, name));
}

function isSameName(left: string, right: string): boolean {
  return NAME_COLLATOR.compare(left, right) === 0;
}
