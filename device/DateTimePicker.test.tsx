import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode: 'date',
    label: 'Date',
    value: new Date(0),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DateTimePicker {...props} />);
  return props;
}

test('iOS confirms the last spun value on Done', () => {
  const { onConfirm } = renderPicker('ios');
  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, new Date(1000));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([[new Date(1000)]]);
});

test('a dismissed Android dialog confirms nothing', () => {
  const { onConfirm, onDismiss } = renderPicker('android');
  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();
  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
