import type { Person } from '../../api/api.generated';
import { getAgentName, getUniqueName } from '../chatNames';

/** A member or an agent that "@" can name. */
export interface MentionTarget {
  member: Person;
  isAgent: boolean;
  /** Unique among the workspace's targets. */
  name: string;
}

/** Lists the chat's participants first, then the other members, then the user's own agent. */
export function listMentionTargets(
  members: readonly Person[],
  participantIds: readonly string[],
  userId: string
): MentionTarget[] {
  const teammates = members.filter(member => member.id !== userId);
  const orderedMembers = [
    ...teammates.filter(member => participantIds.includes(member.id)),
    ...teammates.filter(member => !participantIds.includes(member.id)),
    ...members.filter(member => member.id === userId),
  ];
  return orderedMembers
    .flatMap(member => [
      { member, isAgent: false, name: getUniqueName(member, members) },
      { member, isAgent: true, name: getAgentName(member, members) },
    ])
    .filter(target => target.isAgent || target.member.id !== userId);
}
