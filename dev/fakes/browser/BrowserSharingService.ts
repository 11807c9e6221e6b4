import { FakeSharingService } from '../fakeSystem';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { downloadFile } from './fileDialogs';

/** Sharing a file downloads it. */
export class BrowserSharingService extends FakeSharingService {
  constructor(private readonly files: BrowserFileStorage) {
    super();
  }

  override async shareFile(uri: string, mimeType: string): Promise<void> {
    await super.shareFile(uri, mimeType);
    downloadFile(uri, this.files.getFileNameOfUri(uri));
  }
}
