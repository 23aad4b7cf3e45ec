import type { Workspace } from '../api/api.generated';
import { formatCount } from '../design';

export const workspaceNameField = {
  label: 'Name',
  placeholder: 'Your company or team',
  maxLength: 60,
  autoCapitalize: 'words',
} as const;

export function describeMembers({ isPersonal, memberCount }: Workspace): string {
  return isPersonal ? 'Only you' : formatCount(memberCount, 'member');
}
