export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/**
 * Paths are relative and start with `documents/` (kept) or `cache/` (the system may remove it),
 * because the iOS container path changes between updates. Writing creates parent directories.
 */
export interface FileStorage {
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): FileWriter;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Appends the file as a multipart field, in the form that this platform's HTTP stack accepts. */
  appendToForm(form: FormData, fieldName: string, path: string, mimeType: string): Promise<void>;
  /**
   * Opens the system picker; resolves to an empty list when cancelled. Any copies of the chosen
   * files are in `outputDirectory`, which the caller deletes.
   */
  pickDocuments(outputDirectory: string): Promise<PickedDocument[]>;
}
