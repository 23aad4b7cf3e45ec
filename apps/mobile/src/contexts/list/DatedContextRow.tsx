import type { ComponentProps, ReactElement } from 'react';

import type { ContextListItem } from '../../api/api.generated';
import { conversationTypeStyles, formatDay, formatDuration, IconTile, ListRow } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';

interface DatedContextRowProps extends Partial<ComponentProps<typeof ListRow>> {
  context: ContextListItem;
}

/** A context outside a list that is grouped by day. */
export function DatedContextRow({ context, ...rowProps }: DatedContextRowProps): ReactElement {
  const { icon, color } = conversationTypeStyles[context.type];
  const day = formatDay(context.startedAt, useTodayMs(), context.timeZone);

  return (
    <ListRow
      title={context.title}
      detail={`${day} · ${formatDuration(context.durationSec)}`}
      leading={<IconTile icon={icon} color={color} />}
      {...rowProps}
    />
  );
}
