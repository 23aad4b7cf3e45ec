import type { Chat, ChatParticipant, Person } from '../api/api.generated';
import { assignSoftColors, type SoftColorName } from '../design';

export const DELETED_ACCOUNT_NAME = 'Deleted account';
export const DELETED_MESSAGE_TEXT = 'Message deleted';

export function getOtherParticipants(chat: Chat, userId: string): ChatParticipant[] {
  return chat.participants.filter(participant => participant.id !== userId);
}

export function getChatTitle(chat: Chat, userId: string): string {
  const others = getOtherParticipants(chat, userId);
  if (chat.title !== null) return chat.title;
  if (!chat.isGroup) return others[0]?.displayName ?? DELETED_ACCOUNT_NAME;
  return others.map(person => getShortName(person, chat.participants)).join(', ') || 'Just you';
}

/** The first name, or a longer name when someone else among `people` shares it. */
export function getShortName(person: Person, people: readonly Person[]): string {
  const firstName = getFirstName(person);
  const isShared = people.some(
    other => other.id !== person.id && getFirstName(other) === firstName
  );
  return isShared ? getUniqueName(person, people) : firstName;
}

/** The display name, with the handle when someone else among `people` shares it. */
export function getUniqueName(
  { id, displayName, handle }: Person,
  people: readonly Person[]
): string {
  const isShared = people.some(other => other.id !== id && other.displayName === displayName);
  return isShared ? `${displayName} (${handle})` : displayName;
}

export function getAgentName(member: Person | null, people: readonly Person[]): string {
  return `Agent for ${member ? getShortName(member, people) : 'a deleted account'}`;
}

export function describeParticipant({ isActive, agentAutoReply, handle }: ChatParticipant): string {
  if (!isActive) return 'Left this workspace';
  return agentAutoReply ? 'Agent replies when busy' : `@${handle}`;
}

export function getRenameLabel({ title }: Chat): string {
  return title === null ? 'Name this chat' : 'Rename chat';
}

/** Gives participants distinct colours. Green is the user's, whose bubbles have the accent colour. */
export function assignParticipantColors(
  participants: readonly Person[],
  userId: string
): Map<string, SoftColorName> {
  const people = [
    { id: userId, avatarColor: 'green' },
    ...participants.filter(participant => participant.id !== userId),
  ];
  // Participants with a colliding colour are assigned last, so the others keep `avatarColor`.
  const firstOfEachColor = people.filter(
    person => people.find(other => other.avatarColor === person.avatarColor) === person
  );
  return assignSoftColors([...new Set([...firstOfEachColor, ...people])]);
}

function getFirstName({ displayName }: Person): string {
  return displayName.split(/\s+/)[0] ?? displayName;
}
