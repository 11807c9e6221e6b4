import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../platform/storage';
import { getDefaultUnits, type Units } from '../utils/units';

const UNITS_KEY = 'settings.units';
const THEME_KEY = 'settings.theme';

const unitsSchema = z.enum(['metric', 'imperial']);
const themeSchema = z.enum(['system', 'light', 'dark']);

export type ThemePreference = z.infer<typeof themeSchema>;

export interface Settings {
  units: Units;
  theme: ThemePreference;
  setUnits(units: Units): void;
  setTheme(theme: ThemePreference): void;
}

export type SettingsStore = StoreApi<Settings>;

/** A storage failure never blocks the app: defaults apply, and a change lasts until it restarts. */
export async function loadSettingsStore(
  storage: KeyValueStorage,
  regionCode: string | null,
): Promise<SettingsStore> {
  const readValue = (key: string) => storage.getItem(key).catch(() => null);
  const writeValue = (key: string, value: string) =>
    storage.setItem(key, value).catch(() => undefined);
  const [storedUnits, storedTheme] = await Promise.all([
    readValue(UNITS_KEY),
    readValue(THEME_KEY),
  ]);

  return createStore<Settings>((set) => ({
    units: unitsSchema.catch(getDefaultUnits(regionCode)).parse(storedUnits),
    theme: themeSchema.catch('system').parse(storedTheme),
    setUnits(units) {
      set({ units });
      void writeValue(UNITS_KEY, units);
    },
    setTheme(theme) {
      set({ theme });
      void writeValue(THEME_KEY, theme);
    },
  }));
}
