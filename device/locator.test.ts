import Geolocation from '@react-native-community/geolocation';
import { locator } from './locator';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

test('the position is rounded to one decimal and has no other fields', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 51.50735, longitude: -0.12776, altitude: 11 } }),
  );
  expect(await locator.getCoarseCoordinates()).toEqual({ latitude: 51.5, longitude: -0.1 });
});

test.each([
  ['a denied permission', 1, "isn't allowed to use your location"],
  ['an unavailable position', 2, "Couldn't find your location"],
  ['a timeout', 3, "Couldn't find your location"],
])('%s rejects with its display message', async (_description, code, expected) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));
  await expect(locator.getCoarseCoordinates()).rejects.toMatchObject({
    displayMessage: expect.stringContaining(expected),
  });
});
