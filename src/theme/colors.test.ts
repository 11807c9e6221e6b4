import { type ColorName, darkColors, lightColors } from './colors';

const SURFACES: ColorName[] = [
  'background',
  'card',
  'raisedSurface',
  'selectedSurface',
  'warningSurface',
];
const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'mutedText',
  'accentText',
  'green',
  'blue',
  'amber',
  'red',
  'violet',
];

function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_scheme, colors) => {
  test.each(TEXT_COLORS)('%s has a contrast of at least 4.5 on every surface', (name) => {
    const contrasts = SURFACES.map((surface) => computeContrast(colors[name], colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['onAccent', 'accent'],
    ['onRed', 'red'],
  ] as const)('%s has a contrast of at least 4.5 on %s', (name, fill) => {
    expect(computeContrast(colors[name], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
