import type { ReactElement } from 'react';

import { usePagedList } from '../api/paging';
import { EmptyState, ListSkeleton, PanelList, PanelNote, QueryView } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import { MemberTodos } from './MemberTodos';
import { useListTeamTodoMemberPagesInfiniteQuery } from './todoPagesApi';

interface TeamTodoListProps {
  workspaceId: string;
}

export function TeamTodoList({ workspaceId }: TeamTodoListProps): ReactElement {
  const list = usePagedList(useListTeamTodoMemberPagesInfiniteQuery({ workspaceId }));
  return (
    <QueryView
      query={list}
      skeleton={<ListSkeleton hasLabel={false} />}
      isEmpty={members => members.every(member => member.openTodoCount === 0)}
      emptyState={
        <EmptyState
          illustration="people"
          title="Nothing promised yet"
          message="Everyone’s open to-dos show here, except those from private conversations."
          action={<CaptureButton />}
        />
      }
    >
      {members => (
        <PanelList
          sections={members.map(member => ({ key: member.id, data: [member] }))}
          getKey={member => member.id}
          renderRow={member => <MemberTodos workspaceId={workspaceId} member={member} />}
          footer={<PanelNote text="To-dos from private conversations stay hidden." />}
          onRefresh={list.refetch}
          onEndReached={list.loadMore}
          isLoadingMore={list.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
