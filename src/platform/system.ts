import type { Coordinate } from '../analysis/samples';
import type { Unsubscribe } from './subscription';

export interface NetworkService {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SharingService {
  /** Resolves when the share sheet closes, whether or not the user shared. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The system-wide location switch, or the nearest page that the platform lets an app open. */
  openLocationSettings(): Promise<void>;
  openDirections(destination: Coordinate): Promise<void>;
}

export type HapticKind = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'error';

export interface HapticService {
  playFeedback(kind: HapticKind): void;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

export interface CryptoService {
  createUuid(): string;
  /** Lowercase hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
