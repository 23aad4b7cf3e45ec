import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type Context } from '../../api/api.generated';
import { EmptyState, ScreenScrollView, spacing, useRefreshControl } from '../../design';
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
  /** Scrolls with the title above it. */
  tabControl: ReactElement;
  onTitleHiddenChange: (isHidden: boolean) => void;
  onOpenSegment: (segmentId: string) => void;
}

export function SummaryTab({
  context,
  playback,
  tabControl,
  onTitleHiddenChange,
  onOpenSegment,
}: SummaryTabProps): ReactElement {
  const isOwner = useIsOwner(context);
  const [fetchContext] = api.endpoints.getContext.useLazyQuery();
  const refreshControl = useRefreshControl(() => fetchContext({ id: context.id }));

  return (
    <ScreenScrollView
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) =>
        onTitleHiddenChange(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)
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
        <View style={styles.emptyState}>
          <EmptyState
            illustration="microphone"
            tone="muted"
            title="Nothing to write up"
            message="We couldn’t hear anyone talk. Next time, try the phone closer to the conversation."
          />
        </View>
      )}
      {isOwner && <OwnerSections context={context} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.md },
  emptyState: { flexGrow: 1, marginTop: spacing.lg },
});
