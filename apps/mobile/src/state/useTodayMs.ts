import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';

import type { Clock } from '../dependencies';
import { useDependencies } from './hooks';

const CHECK_INTERVAL_MS = 60_000;

/** The start of the device's current day, for `formatDay`. It changes once, after midnight. */
export function useTodayMs(): number {
  const { clock, appLifecycle } = useDependencies();
  const [todayMs, setTodayMs] = useState(() => getTodayMs(clock));

  useEffect(() => {
    const updateToday = (): void => setTodayMs(getTodayMs(clock));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  return todayMs;
}

function getTodayMs(clock: Clock): number {
  return DateTime.fromMillis(clock.getTimeMs()).startOf('day').toMillis();
}
