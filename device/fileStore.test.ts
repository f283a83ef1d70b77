import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  unlink: jest.fn(),
  readdir: jest.fn(),
}));

test('a file from another phone resolves to undefined', async () => {
  expect(await fileStore.get('user-1/photo.jpg')).toBeUndefined();
});

test('deleting a missing file does not call unlink, which would reject', async () => {
  await fileStore.delete('user-1/photo.jpg');
  expect(unlink).not.toHaveBeenCalled();
});

test('an account without a directory has no keys', async () => {
  expect(await fileStore.listKeys('user-1')).toEqual([]);
  expect(readdir).not.toHaveBeenCalled();
});
