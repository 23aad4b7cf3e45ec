import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, type MeasureInWindowOnSuccessCallback } from 'react-native';

import { spacing } from '../../src/design';
import { FormScrollView } from '../../src/design/FormScrollView';

const createMeasurableView = (top: number, height: number) => ({
  measureInWindow: (onMeasured: MeasureInWindowOnSuccessCallback) =>
    onMeasured(0, top, 390, height),
});

/** The keyboard shrinks the scroll view to end at 400 pt, with a focused input 50 pt high. */
function openKeyboard(inputTop: number) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.fn();
  Object.assign(scrollView.instance, {
    scrollTo,
    getNativeScrollRef: () => createMeasurableView(100, 300),
  });
  fireEvent(scrollView, 'focus', { target: createMeasurableView(inputTop, 50) });
  fireEvent(scrollView, 'layout');
  return scrollTo;
}

it('scrolls a covered input above the keyboard', () => {
  const scrollTo = openKeyboard(600);

  expect(scrollTo).toHaveBeenCalledWith({ y: 250 + spacing.sm, animated: true });
});

it('does not scroll for an input that stays in view', () => {
  const scrollTo = openKeyboard(200);

  expect(scrollTo).not.toHaveBeenCalled();
});
