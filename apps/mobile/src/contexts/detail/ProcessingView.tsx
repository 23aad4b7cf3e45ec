import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Context } from '../../api/api.generated';
import { IconTile, ListRow, Panel, ProgressBar, ScreenScrollView, spacing } from '../../design';
import { getProcessingProgress } from '../processingProgress';
import { ContextHeading } from './ContextHeading';
import { SummarySkeleton } from './ContextSkeleton';

interface ProcessingViewProps {
  context: Context;
}

export function ProcessingView({ context }: ProcessingViewProps): ReactElement {
  const progress = getProcessingProgress(context);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <ContextHeading context={context} />
      <Panel>
        <ListRow
          title="Writing up…"
          leading={<IconTile icon="waveform" color="green" />}
          detail={
            <ProgressBar label="Write-up progress" progress={progress} style={styles.progress} />
          }
        />
      </Panel>
      <SummarySkeleton />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  progress: { marginVertical: spacing.xs },
});
