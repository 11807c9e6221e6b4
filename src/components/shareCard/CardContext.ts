import { createContext, useEffect, useState } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';

interface CardContextValue {
  /** Points per card unit. */
  scale: number;
  /** The photo is the bundled artwork. */
  hasArtwork: boolean;
  /** Changes the number of images that the card still waits for. */
  addPendingImages(count: number): void;
}

export const CardContext = createContext<CardContextValue | null>(null);

export function useCardContext(): CardContextValue {
  return useRequiredContext(CardContext, 'CardContext');
}

export function useCardScale(): number {
  return useCardContext().scale;
}

/** Counts an image as pending from its mount until the returned `onDisplay` handler is called. */
export function usePendingImage(): () => void {
  const { addPendingImages } = useCardContext();
  const [isDisplayed, setIsDisplayed] = useState(false);

  useEffect(() => {
    if (isDisplayed) return;
    addPendingImages(1);
    return () => addPendingImages(-1);
  }, [isDisplayed, addPendingImages]);

  return () => setIsDisplayed(true);
}
