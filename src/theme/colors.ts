import type { MapColors } from '../platform/map';

export type ColorScheme = 'light' | 'dark';

export const darkColors = {
  background: '#050505',
  card: '#121212',
  raisedSurface: '#1E1E1E',
  border: '#2A2A2A',
  divider: '#1E1E1E',
  selectedSurface: '#25180F',
  warningSurface: '#2A1E0B',
  text: '#F5F5F5',
  secondaryText: '#B8B8B8',
  mutedText: '#8F8F8F',
  accent: '#FF7A33',
  onAccent: '#0A0A0A',
  accentText: '#FF7A33',
  route: '#FF7A33',
  controlStroke: '#737373',
  green: '#34D399',
  blue: '#60A5FA',
  amber: '#FFB84D',
  red: '#F87171',
  onRed: '#0A0A0A',
  violet: '#A78BFA',
  scrim: '#000000A8',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  raisedSurface: '#F1F1F1',
  border: '#E5E5E5',
  divider: '#F1F1F1',
  selectedSurface: '#FFF1E8',
  warningSurface: '#FFF1D6',
  text: '#111111',
  secondaryText: '#4A4A4A',
  mutedText: '#636363',
  accent: '#FF7A33',
  onAccent: '#0A0A0A',
  accentText: '#B5430A',
  route: '#E2570C',
  controlStroke: '#8A8A8A',
  green: '#047857',
  blue: '#1D5FCC',
  amber: '#965200',
  red: '#C62828',
  onRed: '#FFFFFF',
  violet: '#6D3FD9',
  scrim: '#000000A8',
};

export const mapColorsByScheme: Record<ColorScheme, MapColors> = {
  dark: { land: '#0F1011', contour: '#222426', road: '#303236', water: '#10202C' },
  light: { land: '#EFEEE8', contour: '#DAD8CD', road: '#FFFFFF', water: '#CBDFEA' },
};

/** Colours that are the same in both themes: over photos, on avatars and on share cards. */
export const fixedColors = { white: '#FFFFFF', black: '#000000', ink: '#111111', paper: '#F4EFE6' };

/** Gold, silver and bronze. */
export const medalColors = ['#FFD166', '#B4BAC4', '#D4956B'];

export const avatarColors = ['#FFB088', '#A9CBFB', '#9FE3C4', '#D3C4FC', '#FFE09A', '#F9B4B4'];

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
