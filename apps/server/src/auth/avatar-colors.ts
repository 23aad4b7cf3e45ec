export const AVATAR_COLORS = [
  'blue',
  'green',
  'orange',
  'violet',
  'pink',
  'teal',
  'yellow',
] as const;

export type AvatarColor = (typeof AVATAR_COLORS)[number];
