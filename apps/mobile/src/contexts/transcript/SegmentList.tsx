import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Segment } from '../../api/api.generated';
import { spacing, useReducedMotion, useRefreshControl } from '../../design';
import type { Playback } from '../playback/playback';
import { usePlaybackValue } from '../playback/usePlayback';
import type { DisplaySpeaker } from '../speakers/useDisplaySpeakers';
import { SegmentRow, type SegmentMenu } from './SegmentRow';

/** A cited or playing segment lands a third of the way down the list. */
const FOCUS_VIEW_POSITION = 1 / 3;

interface SegmentListProps {
  segments: Segment[];
  speakers: DisplaySpeaker[];
  playback: Playback | null;
  citedSegmentId?: string;
  isEditable: boolean;
  onOpenMenu: (menu: SegmentMenu, segmentIndex: number) => void;
  onRefresh: () => unknown;
}

export function SegmentList(props: SegmentListProps): ReactElement {
  const { segments, speakers, playback, citedSegmentId, isEditable, onOpenMenu } = props;
  const listRef = useRef<FlashListRef<Segment>>(null);
  const isFollowingPlayback = useRef(true);
  const animated = !useReducedMotion();
  const refreshControl = useRefreshControl(props.onRefresh);
  const citedSegment = segments.find(segment => segment.id === citedSegmentId);
  const playingIndex = usePlaybackValue(playback, ({ status, positionMs }) =>
    status === 'paused' ? -1 : segments.findIndex(segment => segment.endMs > positionMs)
  );

  // The list follows playback until the user scrolls, and again after the next pause.
  useEffect(() => {
    if (playingIndex < 0) {
      isFollowingPlayback.current = true;
    } else if (isFollowingPlayback.current) {
      void listRef.current?.scrollToIndex({
        index: playingIndex,
        viewPosition: FOCUS_VIEW_POSITION,
        animated,
      });
    }
  }, [animated, playingIndex]);

  function showCitedSegment(): void {
    if (!citedSegment) return;
    playback?.seekTo(citedSegment.startMs);
    void listRef.current?.scrollToIndex({
      index: citedSegment.index,
      viewPosition: FOCUS_VIEW_POSITION,
    });
  }

  const renderSegment = ({ item }: { item: Segment }): ReactElement => {
    const previousSegment = segments[item.index - 1];
    return (
      <SegmentRow
        segment={item}
        speaker={speakers.find(speaker => speaker.id === item.speakerId)}
        isTurnStart={
          previousSegment?.speakerId !== item.speakerId || previousSegment === citedSegment
        }
        isCited={item === citedSegment}
        isPlaying={item.index === playingIndex}
        isEditable={isEditable}
        onOpenMenu={onOpenMenu}
      />
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={segments}
      keyExtractor={segment => segment.id}
      renderItem={renderSegment}
      initialScrollIndex={citedSegment?.index}
      onLoad={showCitedSegment}
      onScrollBeginDrag={() => (isFollowingPlayback.current = playingIndex < 0)}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
