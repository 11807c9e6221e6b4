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
  /** Removes every downloaded image from the disk and from memory. */
  clearImageCache(): Promise<void>;
}

/** Scales `size` down, never up, until its longer edge is at most `maxEdgePx`. */
export function fitWithinEdge({ width, height }: PixelSize, maxEdgePx: number): PixelSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
