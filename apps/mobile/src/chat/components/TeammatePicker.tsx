import { useState, type ReactElement } from 'react';

import { useListMembersQuery, type Member } from '../../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../../auth/signedInScope';
import {
  Avatar,
  CheckboxMark,
  ListRow,
  ListSkeleton,
  Panel,
  QueryView,
  Text,
  TextField,
} from '../../design';
import { matchesName } from '../nameSearch';

const MIN_SEARCHABLE_COUNT = 7;

interface TeammatePickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function TeammatePicker({ selectedIds, onChange }: TeammatePickerProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const membersQuery = useListMembersQuery({ id: useCurrentWorkspace().id });
  const [searchText, setSearchText] = useState('');
  const teammates = membersQuery.currentData?.items.filter(member => member.id !== userId) ?? [];
  const matches = teammates.filter(({ displayName, handle }) =>
    matchesName(searchText.trim(), [displayName, handle, `@${handle}`])
  );

  function renderRow({ id, displayName, handle, avatarColor }: Member): ReactElement {
    const isSelected = selectedIds.includes(id);
    const otherIds = selectedIds.filter(selectedId => selectedId !== id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        title={displayName}
        detail={`@${handle}`}
        leading={<Avatar name={displayName} color={avatarColor} size={40} />}
        trailing={<CheckboxMark isChecked={isSelected} />}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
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
        skeleton={<ListSkeleton rowCount={3} />}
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
