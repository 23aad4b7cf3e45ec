import type { ComponentProps, ReactElement } from 'react';

import type { Person } from '../api/api.generated';
import { Avatar, ListRow } from '../design';

interface PersonRowProps extends Partial<ComponentProps<typeof ListRow>> {
  person: Person;
}

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  return (
    <ListRow
      title={person.displayName}
      detail={`@${person.handle}`}
      leading={<Avatar name={person.displayName} color={person.avatarColor} size={36} />}
      {...rowProps}
    />
  );
}
