import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface PhotoService {
  /**
   * Opens the library picker and writes the choice to `outputPath` (a FileStorage path) as an
   * upright JPEG without metadata. Resolves to null when cancelled.
   */
  pickPhoto(outputPath: string, maxEdgePx: number): Promise<PixelSize | null>;
  /** Renders a mounted view to an image of exactly `size` pixels and resolves to its URI. */
  captureView(view: RefObject<View | null>, size: PixelSize): Promise<string>;
  /** Asks for write-only access if needed. */
  saveToLibrary(uri: string): Promise<'saved' | 'denied'>;
}
