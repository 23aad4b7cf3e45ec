import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Point } from '../../api/api.generated';
import { formatTimer, Text, Touchable } from '../../design';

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
      <Text variant="detail" color="textSecondary">
        {time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center', marginVertical: -11 },
});
