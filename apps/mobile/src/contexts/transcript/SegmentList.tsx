import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Segment } from '../../api/api.generated';
import { spacing, useReducedMotion, useRefreshControl } from '../../design';
import type { Playback } from '../playback/playback';
import { usePlaybackValue } from '../playback/usePlayback';
import type { DisplaySpeaker } from '../speakers/useDisplaySpeakers';
import { SegmentRow, type SegmentMenu } from './SegmentRow';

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
  // Together with the header, this offset puts a segment a third of the way down the screen.
  const viewOffset = -useWindowDimensions().height / 7;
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
      void listRef.current?.scrollToIndex({ index: playingIndex, viewOffset, animated });
    }
  }, [animated, playingIndex, viewOffset]);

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
      initialScrollIndexParams={{ viewOffset }}
      onLoad={() => citedSegment && playback?.seekTo(citedSegment.startMs)}
      onScrollBeginDrag={() => (isFollowingPlayback.current = playingIndex < 0)}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
