import type { ConversationType } from '../api/api.generated';
import type { IconName } from './Icon';
import type { SoftColorName } from './tokens';

interface ConversationTypeStyle {
  label: string;
  icon: IconName;
  color: SoftColorName;
}

export const conversationTypeStyles: Record<ConversationType, ConversationTypeStyle> = {
  standup: { label: 'Standup', icon: 'account-group', color: 'blue' },
  interview: { label: 'Interview', icon: 'account-search-outline', color: 'violet' },
  one_on_one: { label: 'One-to-one', icon: 'coffee-outline', color: 'pink' },
  sales_call: { label: 'Sales call', icon: 'handshake-outline', color: 'orange' },
  meeting: { label: 'Meeting', icon: 'calendar-text-outline', color: 'teal' },
  other: { label: 'Other', icon: 'waveform', color: 'gray' },
};
