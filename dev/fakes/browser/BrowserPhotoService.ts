import { toBlob } from 'html-to-image';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { fitWithinEdge, type PixelSize } from '../../../src/platform/photos';
import { FakePhotoService } from '../FakePhotoService';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { chooseFiles, downloadFile } from './fileDialogs';

export class BrowserPhotoService extends FakePhotoService {
  constructor(protected override readonly files: BrowserFileStorage) {
    super(files);
  }

  override async pickPhoto(outputPath: string, maxEdgePx: number): Promise<PixelSize | null> {
    const [file] = await chooseFiles({ accept: 'image/*' });
    if (!file) return null;

    const bitmap = await createImageBitmap(file);
    const size = fitWithinEdge(bitmap, maxEdgePx);
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
    await this.writeBlob(outputPath, await canvas.convertToBlob({ type: 'image/jpeg' }));
    return size;
  }

  override async captureView(view: RefObject<View | null>, size: PixelSize): Promise<string> {
    const element = view.current;
    if (!(element instanceof HTMLElement)) throw new Error('The view to capture is not mounted');

    const options = { canvasWidth: size.width, canvasHeight: size.height, pixelRatio: 1 };
    const blob = await toBlob(element, options);
    if (!blob) throw new Error(`Cannot capture a view of ${size.width} × ${size.height} pixels`);
    this.capturedSizes.push(size);
    const path = `cache/captures/legato-${this.capturedSizes.length}.png`;
    await this.writeBlob(path, blob);
    return this.files.getUri(path);
  }

  override async saveToLibrary(uri: string): Promise<'saved' | 'denied'> {
    const result = await super.saveToLibrary(uri);
    if (result === 'saved') downloadFile(uri, this.files.getFileNameOfUri(uri));
    return result;
  }

  private async writeBlob(path: string, blob: Blob): Promise<void> {
    await this.files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  }
}
