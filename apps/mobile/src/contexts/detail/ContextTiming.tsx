import type { ReactElement } from 'react';

import type { Context } from '../../api/api.generated';
import { formatDay, formatDuration, formatTime, Text } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';

interface ContextTimingProps {
  context: Pick<Context, 'startedAt' | 'timeZone' | 'durationSec'>;
}

/** "Today, 10:30 · 42 min". `durationSec` is 0, and omitted, until the server has the audio. */
export function ContextTiming({ context }: ContextTimingProps): ReactElement {
  const { startedAt, timeZone, durationSec } = context;
  const day = formatDay(startedAt, useTodayMs(), timeZone);
  const start = `${day}, ${formatTime(startedAt, timeZone)}`;
  return (
    <Text variant="detail" color="textSecondary">
      {durationSec > 0 ? `${start} · ${formatDuration(durationSec)}` : start}
    </Text>
  );
}
