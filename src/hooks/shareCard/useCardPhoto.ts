import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { PhotoFocus } from '../../models/shareCard';
import { useCar } from '../useCars';

/** The tyre line of the artwork. */
const ARTWORK_FOCUS: PhotoFocus = { x: 0.5, y: 0.75 };
const ARTWORK_ASPECT_RATIO = 9 / 16;
/** Cars usually stand below the middle of a photo. */
const DEFAULT_FOCUS: PhotoFocus = { x: 0.5, y: 0.7 };

export interface CardPhoto {
  /** Null is the bundled artwork. */
  uri: string | null;
  /** Null until the photo has loaded. */
  aspectRatio: number | null;
  /** A shared value, so that a drag moves the photo of every card without a React render. */
  focus: SharedValue<PhotoFocus>;
}

export interface CardPhotoControls {
  photo: CardPhoto;
  /** The chosen photo did not load, and `photo` is the artwork. */
  hasFailed: boolean;
  selectPhoto(uri: string | null): void;
  retryPhoto(): void;
  handleLoad(aspectRatio: number): void;
  handleError(): void;
}

/** Starts with the photo of the drive's car. */
export function useCardPhoto(carId: string | null): CardPhotoControls {
  const carPhotoUri = useCar(carId)?.photoUri ?? null;
  const [selection, setSelection] = useState<{ uri: string | null }>();
  const [loadedPhoto, setLoadedPhoto] = useState<{ uri: string | null; aspectRatio: number }>();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  const selectedUri = selection ? selection.uri : carPhotoUri;
  const hasFailed = selectedUri !== null && selectedUri === failedUri;
  const uri = hasFailed ? null : selectedUri;
  const loadedAspectRatio = loadedPhoto?.uri === uri ? loadedPhoto.aspectRatio : null;

  const initialFocus = uri === null ? ARTWORK_FOCUS : DEFAULT_FOCUS;
  const focus = useSharedValue(initialFocus);
  useEffect(() => focus.set(initialFocus), [focus, initialFocus, uri]);

  return {
    photo: { uri, focus, aspectRatio: uri === null ? ARTWORK_ASPECT_RATIO : loadedAspectRatio },
    hasFailed,
    selectPhoto(newUri) {
      setFailedUri(null);
      setSelection({ uri: newUri });
    },
    retryPhoto: () => setFailedUri(null),
    handleLoad: (aspectRatio) => setLoadedPhoto({ uri, aspectRatio }),
    handleError: () => setFailedUri(uri),
  };
}
