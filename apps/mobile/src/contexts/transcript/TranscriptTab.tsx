import { useCallback, useState, type ReactElement } from 'react';

import { useListSegmentsQuery, type Context } from '../../api/api.generated';
import { EmptyState, QueryView, ScreenScrollView } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { SummarySkeleton } from '../detail/ContextSkeleton';
import type { Playback } from '../playback/playback';
import { SpeakerSheets } from '../speakers/SpeakerSheets';
import { useDisplaySpeakers } from '../speakers/useDisplaySpeakers';
import { useIsOwner } from '../useIsOwner';
import { SegmentList } from './SegmentList';
import type { SegmentMenu } from './SegmentRow';
import { SegmentSheets } from './SegmentSheets';

interface TranscriptTabProps {
  context: Context;
  playback: Playback | null;
  citedSegmentId?: string;
}

export function TranscriptTab({
  context,
  playback,
  citedSegmentId,
}: TranscriptTabProps): ReactElement {
  const query = useListSegmentsQuery({ id: context.id });
  const speakers = useDisplaySpeakers(context);
  const isOwner = useIsOwner(context);
  const { openOverlay, getOverlayProps } = useOverlays<SegmentMenu>();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const segment = query.currentData?.items[selectedIndex];
  const speaker = speakers.find(({ id }) => id === segment?.speakerId);

  const openMenu = useCallback(
    (menu: SegmentMenu, segmentIndex: number) => {
      setSelectedIndex(segmentIndex);
      openOverlay(menu);
    },
    [openOverlay]
  );

  return (
    <>
      <QueryView
        query={query}
        skeleton={
          <ScreenScrollView>
            <SummarySkeleton />
          </ScreenScrollView>
        }
        isEmpty={({ items }) => items.length === 0}
        emptyState={
          <EmptyState
            illustration="waveform"
            tone="muted"
            title="No lines"
            message="Nobody was heard in this recording."
          />
        }
      >
        {({ items }) => (
          <SegmentList
            segments={items}
            speakers={speakers}
            playback={playback}
            citedSegmentId={citedSegmentId}
            isEditable={isOwner}
            onOpenMenu={openMenu}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {segment && (
        <SegmentSheets
          {...getOverlayProps('segment')}
          context={context}
          segment={segment}
          playback={playback}
        />
      )}
      {speaker && isOwner && (
        <SpeakerSheets {...getOverlayProps('speaker')} context={context} speaker={speaker} />
      )}
    </>
  );
}
