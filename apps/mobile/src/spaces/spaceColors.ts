import type { Space } from '../api/api.generated';
import { assignSoftColors, getSoftColorName, type SoftColorName } from '../design';

/** Gives Spaces distinct colours, by id, that do not depend on the order of `spaces`. */
export function assignSpaceColors(spaces: readonly Space[]): Map<string, SoftColorName> {
  const ids = spaces.map(space => space.id).sort();
  return assignSoftColors(ids.map(id => ({ id, avatarColor: getSoftColorName(id) })));
}
