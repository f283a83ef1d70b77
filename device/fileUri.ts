export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** Pickers return percent-encoded URIs, while the file system library takes plain paths. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}
