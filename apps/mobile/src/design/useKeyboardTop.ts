import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/** The distance from the top of the window to the keyboard, or null while it is hidden. */
export function useKeyboardTop(): number | null {
  const [screenY, setScreenY] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined
  );

  useEffect(() => {
    function animateScreenY(event: KeyboardEvent, nextScreenY: number | undefined): void {
      Keyboard.scheduleLayoutAnimation(event);
      setScreenY(nextScreenY);
    }

    // Only iOS emits the `keyboardWill…` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateScreenY(event, event.endCoordinates.screenY)
      ),
      Keyboard.addListener('keyboardWillHide', event => animateScreenY(event, undefined)),
      Keyboard.addListener('keyboardDidShow', event => setScreenY(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardDidHide', () => setScreenY(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports a `screenY` of 0 when Prefer Cross-Fade Transitions is on.
  return screenY === undefined || screenY === 0 ? null : screenY;
}
