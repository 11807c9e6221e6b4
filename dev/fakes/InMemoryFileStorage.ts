import type { FileStorage, FileWriter, PickedDocument } from '../../src/platform/files';
import { assertFreeSpace, type FakeDisk } from './FakeDisk';

const URI_PREFIX = 'file:///fake/';

export class InMemoryFileStorage implements FileStorage {
  /** What the next `pickDocuments` call returns. An empty list is a cancelled picker. */
  nextDocuments: { name: string; bytes: Uint8Array }[] = [];

  constructor(protected readonly disk: FakeDisk) {}

  getUri(path: string): string {
    return URI_PREFIX + path;
  }

  listPaths(): string[] {
    return [...this.disk.files.keys()];
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.disk.files.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  /** Reads the file behind a result of `getUri`, such as a shared one. */
  readUri(uri: string): Promise<Uint8Array> {
    return this.readBytes(uri.slice(URI_PREFIX.length));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertFreeSpace(this.disk);
    this.disk.files.set(path, Uint8Array.from(bytes));
  }

  openWriter(path: string): FileWriter {
    const chunks: Uint8Array[] = [];
    return {
      writeBytes: (bytes) => {
        assertFreeSpace(this.disk);
        chunks.push(bytes.slice());
      },
      close: () => void this.disk.files.set(path, concatenateChunks(chunks)),
    };
  }

  async deletePath(path: string): Promise<void> {
    const directoryPrefix = path.endsWith('/') ? path : `${path}/`;
    this.listPaths()
      .filter((filePath) => filePath === path || filePath.startsWith(directoryPrefix))
      .forEach((filePath) => this.disk.files.delete(filePath));
  }

  async appendToForm(
    form: FormData,
    fieldName: string,
    path: string,
    mimeType: string,
  ): Promise<void> {
    const blob = new Blob([Uint8Array.from(await this.readBytes(path))], { type: mimeType });
    form.append(fieldName, blob, getFileName(path));
  }

  async pickDocuments(): Promise<PickedDocument[]> {
    return this.nextDocuments.splice(0).map(({ name, bytes }) => ({
      name,
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    }));
  }
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
