import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Segment } from '../../api/api.generated';
import { Avatar, Button, IconTile, ListRow, Text, Touchable } from '../../design';
import type { Playback } from '../playback/playback';
import { usePlaybackValue } from '../playback/usePlayback';
import type { DisplaySpeaker } from './useDisplaySpeakers';

const TILE_SIZE = 36;

interface SpeakerSampleRowProps {
  speaker: DisplaySpeaker;
  sample: Segment | undefined;
  playback: Playback | null;
  isSaving: boolean;
  onChoose: () => void;
}

export function SpeakerSampleRow({
  speaker,
  sample,
  playback,
  isSaving,
  onChoose,
}: SpeakerSampleRowProps): ReactElement {
  const { displayName, color } = speaker;
  const isPlaying = usePlaybackValue(
    playback,
    ({ status, stopAtMs }) => status !== 'paused' && stopAtMs === sample?.endMs
  );

  const leading =
    playback && sample ? (
      <Touchable
        style={styles.playButton}
        aria-label={`${isPlaying ? 'Pause' : 'Play'} ${displayName}`}
        onPress={() =>
          isPlaying ? playback.pause() : playback.playFrom(sample.startMs, sample.endMs)
        }
      >
        <IconTile icon={isPlaying ? 'pause' : 'play'} color={color} size={TILE_SIZE} />
      </Touchable>
    ) : (
      <Avatar name={displayName} color={color} size={TILE_SIZE} />
    );

  return (
    <ListRow
      title={displayName}
      leading={leading}
      detail={
        sample && (
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            “{sample.text}”
          </Text>
        )
      }
      action={
        <Button
          label="That’s me"
          accessibilityLabel={`That’s me: ${displayName}`}
          variant="tonal"
          size="small"
          isLoading={isSaving}
          onPress={onChoose}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  playButton: { alignItems: 'center', justifyContent: 'center', margin: -4 },
});
