import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context } from '../../api/api.generated';
import {
  IconTile,
  ListRow,
  Panel,
  PanelNote,
  ProgressBar,
  ScreenScrollView,
  spacing,
} from '../../design';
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
      <View>
        <Panel>
          <ListRow
            title="Writing up…"
            leading={<IconTile icon="waveform" color="green" />}
            detail={
              <ProgressBar label="Write-up progress" progress={progress} style={styles.progress} />
            }
          />
        </Panel>
        <PanelNote text="No need to wait here. It will be on Home when it’s ready." />
      </View>
      <SummarySkeleton />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  progress: { marginVertical: spacing.xs },
});
