import type { PickedDocument } from '../../../src/platform/files';
import { getFileName, InMemoryFileStorage } from '../InMemoryFileStorage';
import { chooseFiles } from './fileDialogs';

export class BrowserFileStorage extends InMemoryFileStorage {
  private readonly urisByContents = new WeakMap<Uint8Array, string>();
  private readonly pathsByUri = new Map<string, string>();

  override getUri(path: string): string {
    const bytes = this.disk.files.get(path);
    if (!bytes) return super.getUri(path);

    const uri = this.urisByContents.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.urisByContents.set(bytes, uri);
    this.pathsByUri.set(uri, path);
    return uri;
  }

  getFileNameOfUri(uri: string): string {
    return getFileName(this.pathsByUri.get(uri) ?? uri);
  }

  override async pickDocuments(): Promise<PickedDocument[]> {
    const files = await chooseFiles({ multiple: true });
    return files.map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  }
}
