/** Upper bounds of the advance widths of Inter Black with tabular figures. */
const DIGIT_WIDTH_EM = 0.69;
const SEPARATOR_WIDTH_EM = 0.32;

/**
 * The largest font size, up to `maxSize`, at which `values` together are at most `maxWidth` wide.
 * Unlike `adjustsFontSizeToFit`, it gives a row of numerals one size, the same on every platform.
 */
export function fitNumeralSize(values: string[], maxWidth: number, maxSize: number): number {
  const widthEm = [...values.join('')].reduce(
    (sum, character) => sum + (/\d/.test(character) ? DIGIT_WIDTH_EM : SEPARATOR_WIDTH_EM),
    0,
  );
  return Math.min(maxSize, maxWidth / widthEm);
}
