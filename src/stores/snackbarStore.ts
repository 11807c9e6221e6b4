import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IconName } from '../theme/icons';

export interface SnackbarContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  content: SnackbarContent | null;
  /** Replaces the visible snackbar, if any. */
  showSnackbar(content: SnackbarContent): void;
  hideSnackbar(): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  return createStore<SnackbarState>((set) => ({
    content: null,
    showSnackbar: (content) => set({ content }),
    hideSnackbar: () => set({ content: null }),
  }));
}
