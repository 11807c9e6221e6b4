import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { expoFiles, getFile } from './files';
import { expoPhotos } from './photos';

const mockSaveAsync = jest.fn();
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize.mockReturnThis(),
      renderAsync: async () => ({
        width: 3000,
        height: 4000,
        saveAsync: mockSaveAsync,
        release() {},
      }),
    }),
  },
}));

const STORY_SIZE = { width: 1080, height: 1920 };

beforeEach(() => jest.clearAllMocks());

describe('pickPhoto', () => {
  beforeEach(async () => {
    await expoFiles.writeBytes('cache/picked.heic', Uint8Array.of(1));
    const assets = [{ uri: expoFiles.getUri('cache/picked.heic'), width: 0, height: 0 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    await expoFiles.writeBytes('cache/converted.jpg', Uint8Array.of(1));
    const uri = expoFiles.getUri('cache/converted.jpg');
    mockSaveAsync.mockResolvedValue({ uri, width: 1200, height: 1600 });
  });

  test('re-encodes the photo as a JPEG within the edge limit', async () => {
    await expoPhotos.pickPhoto('documents/photos/car.jpg', 1600);

    expect(mockResize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
    expect(mockSaveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('moves the result out of the cache', async () => {
    await expoPhotos.pickPhoto('documents/avatars/me.jpg', 1600);

    expect(getFile('documents/avatars/me.jpg').exists).toBe(true);
    expect(getFile('cache/converted.jpg').exists).toBe(false);
  });

  test("deletes the picker's copy, which has the photo's GPS tags", async () => {
    await expoPhotos.pickPhoto('documents/photos/car.jpg', 1600);

    expect(getFile('cache/picked.heic').exists).toBe(false);
  });

  test('resolves to null when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotos.pickPhoto('documents/photos/car.jpg', 1600)).toBeNull();
  });
});

describe('captureView', () => {
  test('removes a captured card when the image cache is cleared', async () => {
    jest.mocked(captureRef).mockResolvedValue('/cache/card.png');
    await expoPhotos.captureView({ current: null }, STORY_SIZE);

    await expoPhotos.clearImageCache();

    expect(releaseCapture).toHaveBeenCalledWith('/cache/card.png');
  });

  test.each([2, 3])('asks for exactly the pixel size at a screen scale of %i', async (scale) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(scale);
    jest.mocked(captureRef).mockResolvedValue('file:///card.png');

    await expoPhotos.captureView({ current: null }, STORY_SIZE);

    const { width = 0, height = 0 } = jest.mocked(captureRef).mock.lastCall?.[1] ?? {};
    const nativeScale = Platform.OS === 'ios' ? scale : 1;
    expect({ width: width * nativeScale, height: height * nativeScale }).toEqual(STORY_SIZE);
  });

  test.each(['/cache/card.png', 'file:///cache/card.png'])(
    'returns a URI for %s',
    async (result) => {
      jest.mocked(captureRef).mockResolvedValue(result);

      const uri = await expoPhotos.captureView({ current: null }, STORY_SIZE);

      expect(uri).toBe('file:///cache/card.png');
    },
  );
});

describe('saveToLibrary', () => {
  test('asks for write-only access and creates an asset in no album', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);

    await expoPhotos.saveToLibrary('file:///card.png');

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith('file:///card.png');
  });

  test('reports denied access', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);

    expect(await expoPhotos.saveToLibrary('file:///card.png')).toBe('denied');
  });
});
