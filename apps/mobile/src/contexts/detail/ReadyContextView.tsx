import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { api, type Context } from '../../api/api.generated';
import { AskComposer } from '../../ask/components/AskComposer';
import { createThemedStyles, SegmentedControl, spacing, StackHeader } from '../../design';
import { useMarkContextRead } from '../../sharing/useMarkContextRead';
import { SetEditCountContext } from '../editing/useEditingState';
import { PlayerBar } from '../playback/PlayerBar';
import { usePlayback } from '../playback/usePlayback';
import { SummaryTab } from '../summary/SummaryTab';
import { TranscriptTab } from '../transcript/TranscriptTab';
import { ContextMenu } from './ContextMenu';
import { ShareMenu } from './ShareMenu';

const TABS = [
  { value: 'summary', label: 'Write-up' },
  { value: 'transcript', label: 'Transcript' },
] as const;

type Tab = (typeof TABS)[number]['value'];

interface ReadyContextViewProps {
  context: Context;
  /** Opens the transcript at this segment. */
  segmentId?: string;
}

/** The transcript covers the summary, which stays mounted to keep its scroll offset and drafts. */
export function ReadyContextView({ context, segmentId }: ReadyContextViewProps): ReactElement {
  const styles = useStyles();
  const [tab, setTab] = useState<Tab>(segmentId ? 'transcript' : 'summary');
  const [citedSegmentId, setCitedSegmentId] = useState(segmentId);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [editCount, setEditCount] = useState(0);
  const playback = usePlayback(context);
  useMarkContextRead(context);
  // Loads the transcript early, so a source link opens at once and also offline.
  api.endpoints.listSegments.useQuerySubscription({ id: context.id });

  const isTranscriptOpen = tab === 'transcript';
  const showsPlayer = isTranscriptOpen && playback !== null;
  // Above the keyboard of an inline edit, the composer would look like the focused input.
  const showsComposer = context.hasSpeech && !showsPlayer && editCount === 0;

  function openTab(nextTab: Tab, nextSegmentId?: string): void {
    if (nextTab === tab) return;
    Keyboard.dismiss();
    playback?.pause();
    setCitedSegmentId(nextSegmentId);
    setTab(nextTab);
  }

  return (
    <>
      <StackHeader
        title={isTranscriptOpen || isTitleHidden ? context.title : undefined}
        actions={
          <>
            <ShareMenu context={context} />
            <ContextMenu context={context} />
          </>
        }
      />
      <View style={styles.body}>
        <View aria-hidden={isTranscriptOpen} collapsable={false} style={styles.body}>
          <SetEditCountContext value={setEditCount}>
            <SummaryTab
              context={context}
              playback={playback}
              tabControl={<SegmentedControl options={TABS} value={tab} onChange={openTab} />}
              onTitleHiddenChange={setIsTitleHidden}
              onOpenSegment={id => openTab('transcript', id)}
            />
          </SetEditCountContext>
        </View>
        {isTranscriptOpen && (
          <View style={[StyleSheet.absoluteFill, styles.transcript]}>
            <SegmentedControl options={TABS} value={tab} onChange={openTab} style={styles.tabs} />
            <TranscriptTab context={context} playback={playback} citedSegmentId={citedSegmentId} />
          </View>
        )}
      </View>
      {showsPlayer && <PlayerBar playback={playback} durationMs={context.durationSec * 1000} />}
      <View style={!showsComposer && styles.hidden}>
        <AskComposer scope="context" scopeId={context.id} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  transcript: { backgroundColor: colors.background },
  tabs: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter },
  hidden: { display: 'none' },
}));
