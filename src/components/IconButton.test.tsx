import { fireEvent, render, screen } from '@testing-library/react-native';
import IconButton from './IconButton';

function tapButton(name, timestamp) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', { nativeEvent: { timestamp, pageX: 100, pageY: 100 } });
  fireEvent.press(button);
}

test('a double tap does not press the delete button that moves under the finger', () => {
  const deleteRow = jest.fn();
  render(<IconButton icon="trash-can-outline" label="First" onPress={() => deleteRow(0)} />);
  tapButton('First', 1000);
  render(<IconButton icon="trash-can-outline" label="Second" onPress={() => deleteRow(1)} />);
  tapButton('Second', 1150);
  expect(deleteRow.mock.calls).toEqual([[0]]);
});

test('a stepper counts both taps of a double tap', () => {
  const increment = jest.fn();
  render(<IconButton icon="plus" label="More" onPress={increment} />);
  tapButton('More', 5000);
  tapButton('More', 5150);
  expect(increment).toHaveBeenCalledTimes(2);
});
