import { SOFT_COLOR_NAMES, type SoftColorName } from './tokens';

const CHROMATIC_COLOR_NAMES = SOFT_COLOR_NAMES.filter(name => name !== 'gray');

export function isSoftColorName(value: unknown): value is SoftColorName {
  return SOFT_COLOR_NAMES.some(name => name === value);
}

/** Maps `seed`, usually an id, to a stable colour. A colour name maps to itself. */
export function getSoftColorName(seed: string): SoftColorName {
  if (isSoftColorName(seed)) return seed;
  const hash = [...seed].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return CHROMATIC_COLOR_NAMES[hash % CHROMATIC_COLOR_NAMES.length] ?? 'gray';
}

interface GroupMember {
  id: string;
  avatarColor?: string | null;
}

/**
 * Returns a colour for each member id. Earlier members keep their `avatarColor` on a collision,
 * and a colour repeats only after all have been used.
 */
export function assignSoftColors(members: readonly GroupMember[]): Map<string, SoftColorName> {
  const colorsById = new Map<string, SoftColorName>();
  let unusedColors: SoftColorName[] = [];
  for (const { id, avatarColor } of members) {
    if (unusedColors.length === 0) unusedColors = [...SOFT_COLOR_NAMES];
    const preferredIndex = unusedColors.findIndex(color => color === avatarColor);
    const [color = 'gray'] = unusedColors.splice(Math.max(preferredIndex, 0), 1);
    colorsById.set(id, color);
  }
  return colorsById;
}
