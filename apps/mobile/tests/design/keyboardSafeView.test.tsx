import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { KeyboardSafeView } from '../../src/design/KeyboardSafeView';

function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
}

function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
}

function renderView(height = 800) {
  render(<KeyboardSafeView bottomInset={30} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

afterEach(hideKeyboard);

it('avoids a keyboard that opens', () => {
  renderView();

  showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 270 });
});

it('avoids a keyboard that opened before it mounted', () => {
  showKeyboard();

  renderView();

  expect(screen.root).toHaveStyle({ paddingBottom: 270 });
});

it('adds no padding when the system has resized the window', () => {
  showKeyboard();

  renderView(500);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

it('removes the padding when the keyboard closes', () => {
  renderView();
  showKeyboard();

  hideKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
