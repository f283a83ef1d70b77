import { read, readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Buffer } from 'buffer/';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ErrorCode,
} from 'react-native-image-picker';
import { DisplayableError } from '../domain/errors';
import type { FilePicker, PickedFile } from '../src/ports/filePicker';
import { toFilePath } from './fileUri';

// A quality below 1 makes iOS re-encode HEIC as JPEG.
const PHOTO_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  quality: 0.9,
  maxWidth: 3000,
  maxHeight: 3000,
};

const PHOTO_ERROR_MESSAGES: Record<ErrorCode, string> = {
  camera_unavailable: 'This phone has no camera available.',
  permission:
    "Evengut isn't allowed to use the camera or photos. You can allow it in your phone's settings.",
  others: "Couldn't get that photo. Please try again.",
};

async function createPickedFile(uri: string, name: string): Promise<PickedFile> {
  const path = toFilePath(uri);
  return {
    uri,
    name,
    // Pickers may omit the size.
    sizeBytes: (await stat(path)).size,
    // The library's own UTF-8 decoder throws on an invalid byte; Buffer substitutes U+FFFD.
    readText: async () => Buffer.from(await readFile(path, 'base64'), 'base64').toString(),
    readHeader: async byteCount => Buffer.from(await read(path, byteCount, 0, 'base64'), 'base64'),
    release: () => unlink(path),
  };
}

export const filePicker: FilePicker = {
  async pickDocument(filter) {
    try {
      const [document] = await pick({
        type: filter === 'any' ? [types.allFiles] : [types.pdf, types.images],
      });
      const fileName = document.name ?? 'document';
      // Access to a content:// URI is temporary.
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName }],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') {
        throw new DisplayableError(
          'keepLocalCopy returned status error',
          "Couldn't open that file. Save it to your phone first, then try again.",
        );
      }
      return await createPickedFile(copy.localUri, fileName);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
      throw error;
    }
  },

  async pickPhoto(source) {
    const response = await (source === 'camera'
      ? launchCamera(PHOTO_OPTIONS)
      : launchImageLibrary(PHOTO_OPTIONS));
    if (response.errorCode) {
      throw new DisplayableError(
        `The image picker failed with ${response.errorCode}`,
        PHOTO_ERROR_MESSAGES[response.errorCode],
      );
    }
    const asset = response.assets?.[0];
    return asset?.uri ? createPickedFile(asset.uri, asset.fileName ?? 'photo.jpg') : undefined;
  },
};
