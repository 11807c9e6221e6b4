export interface Random {
  /** Uniform from `min` to `max`. */
  drawUniform(min: number, max: number): number;
  /** Normal, with mean 0 and standard deviation `sigma`. */
  drawNormal(sigma: number): number;
}

/** Mulberry32: small and reproducible in every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  const drawFraction = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 4294967296;
  };
  // Jest resolves each global through a slow proxy, and this runs several times per sample.
  const { sqrt, log, cos, PI } = Math;
  return {
    drawUniform: (min, max) => min + (max - min) * drawFraction(),
    drawNormal: (sigma) =>
      sigma * sqrt(-2 * log(1 - drawFraction())) * cos(2 * PI * drawFraction()),
  };
}
