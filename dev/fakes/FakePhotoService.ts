import type { FileStorage } from '../../src/platform/files';
import type { PhotoService, PixelSize } from '../../src/platform/photos';

export class FakePhotoService implements PhotoService {
  /** What the next `pickPhoto` call returns. Null is a cancelled picker. */
  nextPhoto: { bytes: Uint8Array; size: PixelSize } | null = null;
  isLibraryAccessDenied = false;
  imageCacheClearCount = 0;
  readonly capturedSizes: PixelSize[] = [];
  readonly savedUris: string[] = [];

  constructor(protected readonly files: FileStorage) {}

  async pickPhoto(outputPath: string, _maxEdgePx: number): Promise<PixelSize | null> {
    const photo = this.nextPhoto;
    this.nextPhoto = null;
    if (!photo) return null;
    await this.files.writeBytes(outputPath, photo.bytes);
    return photo.size;
  }

  async captureView(...[, size]: Parameters<PhotoService['captureView']>): Promise<string> {
    this.capturedSizes.push(size);
    return this.files.getUri(`cache/captures/${this.capturedSizes.length}.png`);
  }

  async saveToLibrary(uri: string): Promise<'saved' | 'denied'> {
    if (this.isLibraryAccessDenied) return 'denied';
    this.savedUris.push(uri);
    return 'saved';
  }

  async clearImageCache(): Promise<void> {
    this.imageCacheClearCount += 1;
  }
}
