import JSZip from 'jszip';

import type { YieldControl } from '../../analysis/types';
import { createZipStream, generateZipBytes, readStream } from '../../analysis/zip/readStream';
import type { FileWriter } from '../../platform/files';

/**
 * A ZIP that is built entry by entry. jszip keeps every input in memory until it generates the
 * archive, so each entry is deflated on its own and loaded back: jszip then holds only the
 * compressed bytes, about a tenth of the text, and copies them to the output unchanged.
 */
export class ExportArchive {
  private readonly zip = new JSZip();

  constructor(private readonly yieldControl: YieldControl) {}

  async addText(path: string, text: string): Promise<void> {
    // jszip would encode the text in blocks, and corrupt a surrogate pair that spans two of them.
    const bytes = new TextEncoder().encode(text);
    const entry = new JSZip().file(path, bytes, { createFolders: false });
    await this.zip.loadAsync(await generateZipBytes(entry, this.yieldControl));
  }

  addJson(path: string, value: unknown): Promise<void> {
    return this.addText(path, JSON.stringify(value, null, 2));
  }

  /** JPEG data does not compress further. */
  addPhoto(path: string, bytes: Uint8Array): void {
    this.zip.file(path, bytes, { compression: 'STORE', createFolders: false });
  }

  /** Resolves to the number of bytes written. */
  async writeTo(writer: FileWriter, onProgress: (fraction: number) => void): Promise<number> {
    let byteCount = 0;
    await readStream(createZipStream(this.zip), this.yieldControl, (chunk, fraction) => {
      writer.writeBytes(chunk);
      byteCount += chunk.length;
      onProgress(fraction);
    });
    return byteCount;
  }
}
