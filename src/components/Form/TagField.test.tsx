import { fireEvent, render, screen } from '@testing-library/react-native';
import TagField from './TagField';

function typeIntoField(text, props = {}) {
  const onChange = jest.fn();
  render(<TagField label="Allergies" value={['Milk']} onChange={onChange} {...props} />);
  fireEvent.changeText(screen.getByLabelText('Allergies'), text);
  return onChange.mock.lastCall[0];
}

test('typed text is part of the value before it is added', () => {
  expect(typeIntoField('kiwi')).toEqual(['Milk', 'kiwi']);
});

test('comma-separated text becomes one tag per item', () => {
  expect(typeIntoField('kiwi, latex,', { isCommaSeparated: true })).toEqual([
    'Milk',
    'kiwi',
    'latex',
  ]);
});

test('a tag that differs only in case is not added twice', () => {
  expect(typeIntoField('milk')).toEqual(['Milk']);
});
