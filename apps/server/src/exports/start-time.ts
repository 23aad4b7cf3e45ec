import { DateTime } from 'luxon';

import type { ContextView } from '../contexts/context.schemas.js';

export function formatStartTime({ startedAt, timeZone }: ContextView): string {
  return DateTime.fromJSDate(startedAt, { zone: timeZone })
    .setLocale('en')
    .toFormat('cccc, d LLLL yyyy, HH:mm');
}
