import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimer, Text } from '../../design';
import { useAppSelector } from '../../state/hooks';

type CaptureTimerProps = Omit<ComponentProps<typeof Text>, 'children' | 'style'>;

/** Selects the elapsed time itself, so that no other component renders every second. */
export function CaptureTimer(textProps: CaptureTimerProps): ReactElement {
  const elapsedSec = useAppSelector(state => state.capture.elapsedSec);
  return (
    <Text role="timer" {...textProps} style={styles.timer}>
      {formatTimer(elapsedSec * 1000)}
    </Text>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
