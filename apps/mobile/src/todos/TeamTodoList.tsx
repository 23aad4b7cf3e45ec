import type { ReactElement } from 'react';

import { useListTeamTodoMembersQuery, type TeamTodoMember } from '../api/api.generated';
import { EmptyState, PanelList, QueryView } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import { MemberTodos } from './MemberTodos';

interface TeamTodoListProps {
  workspaceId: string;
}

export function TeamTodoList({ workspaceId }: TeamTodoListProps): ReactElement {
  const query = useListTeamTodoMembersQuery({ workspaceId });
  return (
    <QueryView
      query={query}
      isEmpty={({ items }) => items.every(member => member.openTodoCount === 0)}
      emptyState={
        <EmptyState
          illustration="people"
          title="Nothing promised yet"
          message="Everyone’s open to-dos show here, except those from private conversations."
          action={<CaptureButton />}
        />
      }
    >
      {({ items }) => (
        <PanelList
          sections={sortByOpenTodos(items).map(member => ({ key: member.id, data: [member] }))}
          getKey={member => member.id}
          renderRow={member => <MemberTodos workspaceId={workspaceId} member={member} />}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

/** Members without open to-dos come last. The server's order is otherwise kept. */
function sortByOpenTodos(members: TeamTodoMember[]): TeamTodoMember[] {
  return [
    ...members.filter(member => member.openTodoCount > 0),
    ...members.filter(member => member.openTodoCount === 0),
  ];
}
