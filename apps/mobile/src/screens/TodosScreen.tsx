import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentWorkspace } from '../auth/signedInScope';
import {
  COMPACT_FONT_SCALE_LIMIT,
  Screen,
  SegmentedControl,
  spacing,
  Switch,
  TabHeader,
  Text,
  useIsTextLarge,
} from '../design';
import { MyTodoList } from '../todos/MyTodoList';
import { TeamTodoList } from '../todos/TeamTodoList';
import { useListTeamTodoMemberPagesInfiniteQuery } from '../todos/todoPagesApi';

const SEGMENTS = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Team' },
] as const;

export function TodosScreen(): ReactElement {
  const workspaceId = useCurrentWorkspace().id;
  const isTextLarge = useIsTextLarge();
  const [segment, setSegment] = useState<'mine' | 'team'>('mine');
  const [showsDone, setShowsDone] = useState(false);
  // Loads Team early, so it is in the offline cache before its first visit.
  useListTeamTodoMemberPagesInfiniteQuery({ workspaceId });

  const doneSwitch = (
    <Switch label="Show done" isOn={showsDone} onChange={setShowsDone}>
      <Text
        variant="bodySmall"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {isTextLarge ? 'Done' : 'Show done'}
      </Text>
    </Switch>
  );

  return (
    <Screen>
      <TabHeader title="To-dos" trailing={segment === 'mine' && doneSwitch} />
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'mine' ? (
        <MyTodoList key={workspaceId} workspaceId={workspaceId} showsDone={showsDone} />
      ) : (
        <TeamTodoList key={workspaceId} workspaceId={workspaceId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter },
});
