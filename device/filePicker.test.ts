import { stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera } from 'react-native-image-picker';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: jest.fn(async () => ({ size: 42 })) }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(async () => [{ uri: 'content://1', name: null, size: null, type: null }]),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

test('a cancelled document pick resolves to undefined', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickDocument('any')).toBeUndefined();
});

test('a document without metadata takes its size from the decoded local path', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/blood%20test.pdf' },
  ]);
  expect(await filePicker.pickDocument('any')).toMatchObject({ name: 'document', sizeBytes: 42 });
  expect(stat).toHaveBeenCalledWith('/cache/blood test.pdf');
});

test('a failed local copy gives a message for the user', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error' }]);
  await expect(filePicker.pickDocument('any')).rejects.toMatchObject({
    displayMessage: expect.stringContaining("Couldn't open"),
  });
});

test.each([{ didCancel: true }, { assets: [] }, { assets: [{}] }])(
  'the photo response %j resolves to undefined',
  async response => {
    launchCamera.mockResolvedValue(response);
    expect(await filePicker.pickPhoto('camera')).toBeUndefined();
  },
);

test('a denied camera permission points to the settings', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'permission' });
  await expect(filePicker.pickPhoto('camera')).rejects.toMatchObject({
    displayMessage: expect.stringContaining('settings'),
  });
});
