import type { ReactElement } from 'react';

import type { TitleMatch } from '../../api/api.generated';
import { conversationTypeStyles, formatDay, IconTile, ListRow } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';

interface SourceRowProps {
  source: TitleMatch;
  onPress: () => void;
}

export function SourceRow({ source, onPress }: SourceRowProps): ReactElement {
  const { icon, color, label } = conversationTypeStyles[source.contextType];
  const day = formatDay(source.contextStartedAt, useTodayMs());
  return (
    <ListRow
      hasChevron
      title={source.contextTitle}
      detail={`${label} · ${day}`}
      leading={<IconTile icon={icon} color={color} />}
      onPress={onPress}
    />
  );
}
