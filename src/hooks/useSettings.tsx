import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { KeyValueStorage } from '../platform/storage';
import type { DeviceLocale } from '../platform/system';
import { loadSettingsStore, type Settings, type SettingsStore } from '../stores/settingsStore';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<SettingsStore | null>(null);

interface SettingsProviderProps {
  storage: KeyValueStorage;
  locale: DeviceLocale;
  children: ReactNode;
}

/** Renders `children` once the stored settings are read, so that the first frame has the right theme. */
export function SettingsProvider({ storage, locale, children }: SettingsProviderProps): ReactNode {
  const [store, setStore] = useState<SettingsStore | null>(null);

  useEffect(() => {
    void loadSettingsStore(storage, locale.regionCode).then(setStore);
  }, [storage, locale.regionCode]);

  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useRequiredContext(SettingsContext, 'SettingsContext'), selectValue);
}
