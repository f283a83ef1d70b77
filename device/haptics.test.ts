import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.useFakeTimers();

test('two pulses are played with a gap between them', () => {
  haptics.playPulses(2);
  jest.advanceTimersByTime(150);
  expect(trigger).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(trigger).toHaveBeenCalledTimes(2);
});
