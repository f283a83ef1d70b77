export interface PickedFile {
  /** A temporary local URI. Pass the file to `FileStore.put` to keep it. */
  uri: string;
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Reads the first `byteCount` bytes, because pickers report MIME types unreliably. */
  readHeader(byteCount: number): Promise<Uint8Array>;
  /** Deletes the temporary copy. */
  release(): Promise<void>;
}

/** Each method resolves to undefined when the user cancels. */
export interface FilePicker {
  pickDocument(filter: 'any' | 'pdfOrImage'): Promise<PickedFile | undefined>;
  pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | undefined>;
}
