import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { api, type Context } from '../../api/api.generated';
import { AskComposer } from '../../ask/components/AskComposer';
import { SegmentedControl, spacing, StackHeader } from '../../design';
import { useMarkContextRead } from '../../sharing/useMarkContextRead';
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

export function ReadyContextView({ context, segmentId }: ReadyContextViewProps): ReactElement {
  const [tab, setTab] = useState<Tab>(segmentId ? 'transcript' : 'summary');
  const [citedSegmentId, setCitedSegmentId] = useState(segmentId);
  const playback = usePlayback(context);
  useMarkContextRead(context);
  // Loads the transcript early, so a source link opens at once and also offline.
  api.endpoints.listSegments.useQuerySubscription({ id: context.id });

  function openTab(nextTab: Tab, nextSegmentId?: string): void {
    playback?.pause();
    setCitedSegmentId(nextSegmentId);
    setTab(nextTab);
  }

  const actions = (
    <>
      <ShareMenu context={context} />
      <ContextMenu context={context} />
    </>
  );

  if (tab === 'summary') {
    return (
      <>
        <SummaryTab
          context={context}
          playback={playback}
          headerActions={actions}
          tabControl={<SegmentedControl options={TABS} value={tab} onChange={openTab} />}
          onOpenSegment={id => openTab('transcript', id)}
        />
        {context.hasSpeech && <AskComposer scope="context" scopeId={context.id} />}
      </>
    );
  }
  return (
    <>
      <StackHeader title={context.title} actions={actions} />
      <SegmentedControl options={TABS} value={tab} onChange={openTab} style={styles.tabs} />
      <TranscriptTab context={context} playback={playback} citedSegmentId={citedSegmentId} />
      {playback && <PlayerBar playback={playback} durationMs={context.durationSec * 1000} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter },
});
