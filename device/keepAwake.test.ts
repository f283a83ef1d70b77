import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on from acquire until release', () => {
  const release = keepAwake.acquire();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  release();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
