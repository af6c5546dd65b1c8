import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const VIEWPORT_HEIGHT = 200;
const FIELD_HEIGHT = 50;

function showKeyboardForField(fieldTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, fieldTop, 300, FIELD_HEIGHT),
  });
  render(<FormScrollView testID="form" />);
  const layout = { height: VIEWPORT_HEIGHT };
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

test('a field that the keyboard hides scrolls into view', () => {
  showKeyboardForField(300);

  const [{ y: offset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(offset).toBeLessThanOrEqual(300);
  expect(offset + VIEWPORT_HEIGHT).toBeGreaterThanOrEqual(300 + FIELD_HEIGHT);
});

test('a visible field stays where it is', () => {
  showKeyboardForField(40);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
