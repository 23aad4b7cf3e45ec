import { useState, type ReactElement } from 'react';

import type { Member } from '../../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../../auth/signedInScope';
import { CheckboxMark, ListSkeleton, Panel, QueryView, Text, TextField } from '../../design';
import { useListAllMembersQuery } from '../../workspaces/memberDirectoryApi';
import { PersonRow } from '../../workspaces/PersonRow';
import { matchesName } from '../nameSearch';

const MIN_SEARCHABLE_COUNT = 7;

interface TeammatePickerProps {
  selectedIds: ReadonlySet<string>;
  onToggle: (memberId: string) => void;
}

export function TeammatePicker({ selectedIds, onToggle }: TeammatePickerProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const membersQuery = useListAllMembersQuery({ id: useCurrentWorkspace().id });
  const [searchText, setSearchText] = useState('');
  const teammates = membersQuery.currentData?.items.filter(member => member.id !== userId) ?? [];
  const matches = teammates.filter(({ displayName, handle }) =>
    matchesName(searchText.trim(), [displayName, handle, `@${handle}`])
  );

  function renderRow(member: Member): ReactElement {
    const isSelected = selectedIds.has(member.id);
    return (
      <PersonRow
        key={member.id}
        person={member}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckboxMark isChecked={isSelected} />}
        onPress={() => onToggle(member.id)}
      />
    );
  }

  return (
    <>
      {teammates.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search teammates"
          placeholder="Search teammates"
          isLabelHidden
          icon="magnify"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <QueryView
        query={membersQuery}
        skeleton={<ListSkeleton rowCount={3} hasLabel={false} hasGutter={false} />}
        isEmpty={() => matches.length === 0}
        emptyState={
          <Text color="textSecondary" align="center">
            No teammates found
          </Text>
        }
      >
        {() => <Panel>{matches.map(renderRow)}</Panel>}
      </QueryView>
    </>
  );
}
