import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TeamTodo, TeamTodoMember } from '../api/api.generated';
import { describeError } from '../api/errorMessages';
import { usePagedList } from '../api/paging';
import { useCurrentUser } from '../auth/signedInScope';
import {
  Avatar,
  Button,
  createThemedStyles,
  Icon,
  InlineError,
  ListRow,
  ROW_PADDING,
  spacing,
  Spinner,
  Touchable,
} from '../design';
import { TodoContent } from './TodoContent';
import { useListTeamTodoPagesInfiniteQuery } from './todoPagesApi';

interface MemberTodosProps {
  workspaceId: string;
  member: TeamTodoMember;
}

/** A member's row, which expands to their open to-dos. */
export function MemberTodos({ workspaceId, member }: MemberTodosProps): ReactElement {
  const { displayName, avatarColor, openTodoCount } = member;
  const isViewer = useCurrentUser().id === member.id;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTodos = openTodoCount > 0;
  return (
    <>
      <ListRow
        title={isViewer ? `${displayName} (you)` : displayName}
        detail={hasTodos ? `${openTodoCount > 99 ? '99+' : openTodoCount} open` : 'Nothing open'}
        leading={<Avatar name={displayName} color={avatarColor} size={40} />}
        trailing={
          hasTodos && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          )
        }
        aria-expanded={hasTodos ? isExpanded : undefined}
        onPress={hasTodos ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && <OpenTodos workspaceId={workspaceId} member={member} />}
    </>
  );
}

function OpenTodos({ workspaceId, member }: MemberTodosProps): ReactElement {
  const styles = useStyles();
  const list = usePagedList(
    useListTeamTodoPagesInfiniteQuery({ workspaceId, memberId: member.id })
  );
  if (!list.currentData && list.isFetching) return <Spinner style={[styles.row, styles.spinner]} />;
  if (!list.currentData) {
    return (
      <View style={[styles.row, styles.failure]}>
        <InlineError message={describeError(list.error)} />
        <Button label="Retry" variant="text" size="small" onPress={list.refetch} />
      </View>
    );
  }
  return (
    <>
      {list.currentData.map(todo => (
        <TeamTodoRow key={todo.id} todo={todo} />
      ))}
      {list.hasMore && (
        <Button
          label="Show more"
          variant="text"
          size="small"
          isLoading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}

function TeamTodoRow({ todo: { text, dueDate, source } }: { todo: TeamTodo }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const content = <TodoContent text={text} dueDate={dueDate} source={source} />;
  if (!source) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => navigation.navigate('Context', { contextId: source.contextId })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: ROW_PADDING,
  },
  spinner: { paddingVertical: spacing.md },
  failure: { paddingTop: spacing.md },
}));
