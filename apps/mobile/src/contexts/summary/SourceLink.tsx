import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Point } from '../../api/api.generated';
import { COMPACT_FONT_SCALE_LIMIT, formatTimer, spacing, Text, Touchable } from '../../design';

interface SourceLinkProps {
  point: Point;
  onOpenSegment: (segmentId: string) => void;
}

export function SourceLink({ point, onOpenSegment }: SourceLinkProps): ReactElement {
  const time = formatTimer(point.sourceStartMs);
  return (
    <Touchable
      aria-label={`Show the source line at ${time}`}
      onPress={() => onOpenSegment(point.sourceSegmentId)}
      style={styles.link}
    >
      <Text
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.time}
      >
        {time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end', marginVertical: -11, paddingLeft: spacing.sm, paddingTop: 13 },
  time: { fontVariant: ['tabular-nums'] },
});
