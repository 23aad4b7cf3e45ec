import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, type FocusEvent, type ScrollViewProps } from 'react-native';

import { useReducedMotion } from './motion';
import { spacing } from './tokens';

export type FormScrollViewProps = Pick<
  ScrollViewProps,
  'alwaysBounceVertical' | 'children' | 'contentContainerStyle' | 'onScroll' | 'refreshControl'
>;

/** Keeps the end of its focused input in view while the keyboard opens and the input grows. */
export function FormScrollView({ onScroll, ...props }: FormScrollViewProps): ReactElement {
  const animated = !useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const focusedInput = useRef<FocusEvent['target']>(null);

  function revealFocusedInput(): void {
    if (!Keyboard.isVisible()) return;
    scrollView.current?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
      focusedInput.current?.measureInWindow((_x, inputTop, _width, inputHeight) => {
        const overflow = inputTop + inputHeight + spacing.sm - (viewTop + viewHeight);
        const y = scrollOffset.current + overflow;
        if (overflow > 0) scrollView.current?.scrollTo({ y, animated });
      });
    });
  }

  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onFocus={({ target }) => (focusedInput.current = target)}
      onBlur={() => (focusedInput.current = null)}
      onLayout={revealFocusedInput}
      onContentSizeChange={revealFocusedInput}
    />
  );
}
