import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Segment } from '../../api/api.generated';
import {
  Avatar,
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  formatTimer,
  spacing,
  Text,
  Touchable,
} from '../../design';
import type { DisplaySpeaker } from '../speakers/useDisplaySpeakers';

const MARKER_WIDTH = 3;

export type SegmentMenu = 'segment' | 'speaker';

interface SegmentRowProps {
  segment: Segment;
  speaker: DisplaySpeaker | undefined;
  /** Only the first segment of a speaker's turn shows the name and time. */
  isTurnStart: boolean;
  isCited: boolean;
  isPlaying: boolean;
  isEditable: boolean;
  onOpenMenu: (menu: SegmentMenu, segmentIndex: number) => void;
}

export const SegmentRow = memo(function SegmentRow(props: SegmentRowProps): ReactElement {
  const { segment, speaker, isTurnStart, isCited, isPlaying, isEditable, onOpenMenu } = props;
  const styles = useStyles();
  return (
    <View style={[styles.row, isCited && styles.cited, isPlaying && styles.playing]}>
      {(isTurnStart || isCited) && (
        <Touchable
          role={isEditable ? 'button' : 'heading'}
          disabled={!isEditable}
          onPress={() => onOpenMenu('speaker', segment.index)}
          style={styles.header}
        >
          <Avatar name={segment.speaker} color={speaker?.color ?? 'gray'} size={24} />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {speaker?.title ?? segment.speaker}
          </Text>
          {isEditable && speaker?.name === null && (
            <Text variant="label" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              Name
            </Text>
          )}
          <Text
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatTimer(segment.startMs)}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={isCited ? `Cited line: ${segment.text}` : undefined}
        aria-selected={isCited || isPlaying}
        onPress={() => onOpenMenu('segment', segment.index)}
        style={styles.text}
      >
        <Text>{segment.text}</Text>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderLeftColor: colors.background,
    borderLeftWidth: MARKER_WIDTH,
    paddingLeft: spacing.gutter - MARKER_WIDTH,
    paddingRight: spacing.gutter,
  },
  cited: { backgroundColor: colors.highlight, borderLeftColor: colors.quoteBorder },
  playing: { backgroundColor: colors.primaryContainer, borderLeftColor: colors.primary },
  header: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -15,
    marginTop: spacing.xs,
    maxWidth: '100%',
    zIndex: 1,
  },
  name: { flexShrink: 1 },
  text: { paddingVertical: 10 },
}));
