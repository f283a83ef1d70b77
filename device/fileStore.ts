import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../src/ports/fileStore';
import { toFilePath, toFileUri } from './fileUri';

function getPath(key: string): string {
  return `${DocumentDirectoryPath}/attachments/${key}`;
}

export const fileStore: FileStore = {
  async put(key, sourceUri) {
    const [uid] = key.split('/');
    await mkdir(getPath(uid), { NSURLIsExcludedFromBackupKey: true });
    // iOS rejects a copy onto an existing file.
    await fileStore.delete(key);
    await copyFile(toFilePath(sourceUri), getPath(key));
  },

  async get(key) {
    return (await exists(getPath(key))) ? toFileUri(getPath(key)) : undefined;
  },

  async delete(key) {
    if (await exists(getPath(key))) await unlink(getPath(key));
  },

  async listKeys(uid) {
    if (!(await exists(getPath(uid)))) return [];
    return (await readdir(getPath(uid))).map(fileName => `${uid}/${fileName}`);
  },
};
