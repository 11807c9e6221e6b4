import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { fitWithinEdge, type PhotoService } from '../photos';
import { moveFile } from './files';

const JPEG_QUALITY = 0.85;

/** react-native-view-shot keeps these temporary files for as long as the app runs. */
const capturedLocations: string[] = [];

export const expoPhotos: PhotoService = {
  async pickPhoto(outputPath, maxEdgePx) {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets) return null;

    // The picker returns a copy in the cache, with its GPS tags, that no account's wipe would reach.
    const pickedFile = new File(assets[0].uri);
    const { uri, width, height } = await convertToJpeg(pickedFile.uri, maxEdgePx).finally(() =>
      pickedFile.delete(),
    );
    await moveFile(uri, outputPath);
    return { width, height };
  },

  async captureView(view, { width, height }) {
    // iOS takes the size in points and multiplies it by the screen scale; Android takes pixels.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, { width: width / scale, height: height / scale });
    capturedLocations.push(location);
    // iOS returns a bare path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },

  async saveToLibrary(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },

  async clearImageCache() {
    capturedLocations.splice(0).forEach((location) => releaseCapture(location));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

/** The picker can return HEIC with GPS tags; re-encoding keeps only the upright pixels. */
async function convertToJpeg(uri: string, maxEdgePx: number): Promise<ImageResult> {
  // The size comes from the decoded image, because the picker can report it as 0.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(fitWithinEdge(original, maxEdgePx))
    .renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    original.release();
    resized.release();
  }
}
