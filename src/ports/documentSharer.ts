/** Each share method opens the share sheet and also resolves when the user cancels it. */
export interface DocumentSharer {
  /** `baseName` has no extension and no path separator. */
  sharePdf(document: { baseName: string; html: string }): Promise<void>;
  shareText(document: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** `uri` comes from `FileStore.get`. */
  shareFiles(files: { fileName: string; uri: string }[]): Promise<void>;
  /** Deletes the temporary copies that sharing leaves on the phone. */
  deleteExports(): Promise<void>;
}
