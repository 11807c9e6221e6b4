import { createContext, useEffect, useState } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';

interface CardContextValue {
  /** Points per card unit. */
  scale: number;
  /** Changes the number of images that the card still waits for. */
  addPendingImages(count: number): void;
}

export const CardContext = createContext<CardContextValue | null>(null);

export function useCardScale(): number {
  return useRequiredContext(CardContext, 'CardContext').scale;
}

/** Counts an image as pending from its mount until the returned `onDisplay` handler is called. */
export function usePendingImage(): () => void {
  const { addPendingImages } = useRequiredContext(CardContext, 'CardContext');
  const [isDisplayed, setIsDisplayed] = useState(false);

  useEffect(() => {
    if (isDisplayed) return;
    addPendingImages(1);
    return () => addPendingImages(-1);
  }, [isDisplayed, addPendingImages]);

  return () => setIsDisplayed(true);
}
