import { fireEvent, render, screen } from '@testing-library/react-native';
import IconButton from './IconButton';

function tapButton(name, timestamp) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', { nativeEvent: { timestamp, pageX: 100, pageY: 100 } });
  fireEvent.press(button);
}

test('a double tap does not press the delete button that moves under the finger', () => {
  const deleteRow = jest.fn();
  const renderButton = label => (
    <IconButton
      key={label}
      icon="trash-can-outline"
      label={label}
      onPress={() => deleteRow(label)}
    />
  );
  render(renderButton('First'));
  tapButton('First', 1000);
  screen.rerender(renderButton('Second'));
  tapButton('Second', 1150);
  expect(deleteRow.mock.calls).toEqual([['First']]);
});

test('a stepper counts both taps of a double tap', () => {
  const increment = jest.fn();
  render(<IconButton icon="plus" label="More" onPress={increment} />);
  tapButton('More', 5000);
  tapButton('More', 5150);
  expect(increment).toHaveBeenCalledTimes(2);
});
