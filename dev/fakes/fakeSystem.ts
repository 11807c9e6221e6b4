import type { Coordinate } from '../../src/analysis/samples';
import type {
  HapticKind,
  HapticService,
  LifecycleService,
  LinkService,
  SharingService,
} from '../../src/platform/system';
import { ObservableValue } from './ObservableValue';

export class FakeLifecycle implements LifecycleService {
  private readonly foregroundState = new ObservableValue(true);
  readonly isForeground = this.foregroundState.getValue;
  readonly subscribe = this.foregroundState.subscribe;

  setForeground(isForeground: boolean): void {
    this.foregroundState.setValue(isForeground);
  }
}

export class FakeSharingService implements SharingService {
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ uri, mimeType });
  }
}

export class FakeLinkService implements LinkService {
  readonly openedUrls: string[] = [];
  readonly openedSettings: ('app' | 'location')[] = [];
  readonly openedDirections: Coordinate[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openLocationSettings(): Promise<void> {
    this.openedSettings.push('location');
  }

  async openDirections(destination: Coordinate): Promise<void> {
    this.openedDirections.push(destination);
  }
}

export class FakeHapticService implements HapticService {
  readonly playedKinds: HapticKind[] = [];

  playFeedback(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
