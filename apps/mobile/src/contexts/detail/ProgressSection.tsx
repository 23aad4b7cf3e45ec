import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListRow, Panel, PanelNote, ProgressBar, spacing } from '../../design';
import { SummarySkeleton } from './ContextSkeleton';

interface ProgressSectionProps {
  statusText: string;
  /** From 0 to 1. */
  progress: number;
  note: string;
}

/** The progress of an upload or of processing, above a skeleton of the summary. */
export function ProgressSection({
  statusText,
  progress,
  note,
}: ProgressSectionProps): ReactElement {
  return (
    <>
      <View style={styles.status}>
        <Panel>
          <ListRow
            title={statusText}
            leading={<IconTile icon="waveform" color="green" />}
            detail={<ProgressBar label="Progress" progress={progress} style={styles.progress} />}
          />
        </Panel>
        <PanelNote text={note} />
      </View>
      <SummarySkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: spacing.md },
  progress: { marginVertical: spacing.xs },
});
