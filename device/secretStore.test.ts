import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secretStore } from './secretStore';

jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
}));

test('an absent item reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await secretStore.getItem('dataKey')).toBeNull();
});

test('an unavailable keychain rejects instead of reading as absent', async () => {
  getGenericPassword.mockRejectedValue(new Error('locked'));
  await expect(secretStore.getItem('dataKey')).rejects.toThrow('locked');
});

test('a write that the keychain declines rejects', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(secretStore.setItem('dataKey', 'value')).rejects.toThrow('returned false');
});
