/** Keys have the form `<uid>/<file name>`. */
export interface FileStore {
  put(key: string, sourceUri: string): Promise<void>;
  /** Resolves to a local URI, or undefined when the file is not on this phone. */
  get(key: string): Promise<string | undefined>;
  delete(key: string): Promise<void>;
  listKeys(uid: string): Promise<string[]>;
}
