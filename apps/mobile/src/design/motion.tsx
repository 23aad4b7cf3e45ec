import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const ReducedMotionContext = createContext(false);

export function ReducedMotionProvider({ children }: PropsWithChildren): ReactElement {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

interface ToggleAnimation {
  /** Moves to 1 while `isActive`, and back to 0 otherwise. */
  progress: Animated.Value;
  /** True from the moment `isActive` is set until `progress` is back at 0. */
  isPresent: boolean;
}

export function useToggleAnimation(isActive: boolean, durationMs: number): ToggleAnimation {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isActive ? 1 : 0));
  const [hasExited, setHasExited] = useState(!isActive);
  const hasBeenActive = useRef(false);

  useEffect(() => {
    hasBeenActive.current ||= isActive;
    if (!hasBeenActive.current) return undefined;

    const toValue = isActive ? 1 : 0;
    if (isMotionReduced) {
      progress.setValue(toValue);
      setHasExited(!isActive);
      return undefined;
    }
    if (isActive) setHasExited(false);
    const animation = Animated.timing(progress, {
      toValue,
      duration: durationMs,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished) setHasExited(!isActive);
    });
    return () => animation.stop();
  }, [durationMs, isActive, isMotionReduced, progress]);

  return { progress, isPresent: isActive || !hasExited };
}
