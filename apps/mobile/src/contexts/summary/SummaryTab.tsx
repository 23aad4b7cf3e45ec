import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type Context } from '../../api/api.generated';
import {
  EmptyState,
  ScreenScrollView,
  spacing,
  StackHeader,
  useRefreshControl,
} from '../../design';
import { ContextHeading } from '../detail/ContextHeading';
import type { Playback } from '../playback/playback';
import { SpeakerPrompt } from '../speakers/SpeakerPrompt';
import { useIsOwner } from '../useIsOwner';
import { OwnerSections } from './OwnerSections';
import { PointSections } from './PointSections';
import { TopicTags } from './TopicTags';

const TITLE_HIDDEN_OFFSET = 32;

interface SummaryTabProps {
  context: Context;
  playback: Playback | null;
  headerActions: ReactElement;
  /** Scrolls with the title above it. */
  tabControl: ReactElement;
  onOpenSegment: (segmentId: string) => void;
}

export function SummaryTab({
  context,
  playback,
  headerActions,
  tabControl,
  onOpenSegment,
}: SummaryTabProps): ReactElement {
  const isOwner = useIsOwner(context);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [fetchContext] = api.endpoints.getContext.useLazyQuery();
  const refreshControl = useRefreshControl(() => fetchContext({ id: context.id }));

  return (
    <>
      <StackHeader title={isTitleHidden ? context.title : undefined} actions={headerActions} />
      <ScreenScrollView
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)
        }
      >
        <View style={styles.top}>
          <ContextHeading context={context} />
          {tabControl}
          {isOwner && <SpeakerPrompt context={context} playback={playback} />}
        </View>
        {context.hasSpeech ? (
          <>
            <PointSections context={context} onOpenSegment={onOpenSegment} />
            <TopicTags context={context} />
          </>
        ) : (
          <EmptyState
            illustration="microphone"
            tone="muted"
            title="Nothing to write up"
            message="We couldn’t hear anyone talk. Next time, try the phone closer to the conversation."
          />
        )}
        {isOwner && <OwnerSections context={context} />}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.md },
});
