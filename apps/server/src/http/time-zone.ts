import { IANAZone } from 'luxon';

/** Holds valid names in lowercase only, so requests cannot grow it without limit. */
const validatedNames = new Set<string>();

/** Cached, because each check constructs an `Intl.DateTimeFormat`, and every message needs one. */
export function isValidTimeZone(name: string): boolean {
  const cacheKey = name.replace(/[A-Z]/g, letter => letter.toLowerCase());
  if (!validatedNames.has(cacheKey) && IANAZone.isValidZone(name)) {
    validatedNames.add(cacheKey);
  }
  return validatedNames.has(cacheKey);
}
