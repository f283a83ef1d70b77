import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import HelplineList from './HelplineList';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a text line opens a message that holds its keyword', () => {
  Linking.openURL.mockResolvedValueOnce();
  render(<HelplineList country="GB" />);
  pressButton('Text SHOUT to 85258');
  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:85258&body=SHOUT');
});

test('the number is selectable when a call cannot start', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No dialler'));
  render(<HelplineList country="GB" />);
  pressButton('Call 116 123');
  expect(await screen.findByText('116 123')).toHaveProp('selectable', true);
});

test('an emergency puts the ambulance first', () => {
  render(<HelplineList country="NO" isEmergency />);
  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Call ambulance: 113');
});

test('a country outside the list gets the directory and no number', () => {
  render(<HelplineList country="MN" />);
  expect(screen.getByRole('button')).toHaveAccessibleName('Find more helplines');
});
