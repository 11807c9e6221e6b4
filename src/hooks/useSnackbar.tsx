import { createContext, type ReactNode, useState } from 'react';

import {
  createSnackbarStore,
  type SnackbarContent,
  type SnackbarStore,
} from '../stores/snackbarStore';
import { useRequiredContext } from './useRequiredContext';

const SnackbarContext = createContext<SnackbarStore | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createSnackbarStore);
  return <SnackbarContext value={store}>{children}</SnackbarContext>;
}

export function useSnackbarStore(): SnackbarStore {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

export function useShowSnackbar(): (content: SnackbarContent) => void {
  return useSnackbarStore().getState().showSnackbar;
}
