import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, ListRow, Panel, ProgressBar, spacing, Text } from '../design';

export function ImportFormats(): ReactElement {
  return (
    <Panel>
      <ListRow
        title="A recording"
        detail="M4A, MP3, WAV, FLAC, Ogg or WebM, up to 4 hours and 500&nbsp;MB"
        leading={<IconTile icon="waveform" color="green" />}
      />
      <ListRow
        title="A transcript"
        detail="VTT, SRT or TXT, up to 5 MB"
        leading={<IconTile icon="text-box-outline" color="blue" />}
      />
    </Panel>
  );
}

interface ImportProgressProps {
  fileName: string;
  /** From 0 to 1. */
  progress: number;
}

export function ImportProgress({ fileName, progress }: ImportProgressProps): ReactElement {
  return (
    <Panel>
      <ListRow
        title={fileName}
        titleLineCount={1}
        leading={<IconTile icon="file-upload-outline" color="green" />}
        detail={<ProgressBar label="Upload progress" progress={progress} style={styles.progress} />}
        trailing={
          <Text variant="detail" color="textSecondary">
            {progress < 1 ? `${Math.round(progress * 100)}%` : 'Checking…'}
          </Text>
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  progress: { marginVertical: spacing.xs },
});
