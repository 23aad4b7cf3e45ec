import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';

import { durationsMs } from './tokens';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

interface DragToClose {
  dragOffset: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

/** Follows a downward drag, and calls `onClose` when it ends far or fast enough. */
export function useDragToClose(onClose: () => void): DragToClose {
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });

  const [drag] = useState(() => {
    const dragOffset = new Animated.Value(0);
    const resetOffset = (): void =>
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: durationsMs.slow,
        useNativeDriver: true,
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) latestOnClose.current();
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    });
    return { dragOffset, panHandlers };
  });
  return drag;
}
