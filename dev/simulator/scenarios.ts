import type { Coordinate, Recording } from '../../src/analysis/samples';
import { clamp, GRAVITY_MS2, KMH_PER_MS, RADIANS_PER_DEGREE } from '../../src/analysis/units';
import { DEFAULT_ORIGIN, senseDrive, type SensorOptions } from './sensors';
import { simulateVehicle } from './vehicle';

/** An acceleration that rises over `rampS`, holds, and has fallen again after `durationS`. */
export interface Manoeuvre {
  startS: number;
  durationS: number;
  rampS?: number;
  forwardG?: number;
  leftG?: number;
}

export interface ScenarioOptions extends SensorOptions {
  durationS?: number;
  /** The speed at the start. */
  speedKmh?: number;
  headingDeg?: number;
  origin?: Coordinate;
}

export function getManoeuvreLevel(
  { startS, durationS, rampS = 1 }: Manoeuvre,
  timeS: number,
): number {
  return clamp(Math.min(timeS - startS, startS + durationS - timeS) / rampS, 0, 1);
}

/** A car that is already moving, and keeps its speed and heading except during `manoeuvres`. */
export function simulateManoeuvres(
  manoeuvres: readonly Manoeuvre[],
  options: ScenarioOptions = {},
): Recording {
  const { durationS = 120, speedKmh = 60, headingDeg = 90, origin = DEFAULT_ORIGIN } = options;
  const start = {
    ...origin,
    speedMs: speedKmh / KMH_PER_MS,
    headingRad: headingDeg * RADIANS_PER_DEGREE,
  };
  const states = simulateVehicle(start, ({ timeS }) => {
    if (timeS >= durationS) return null;
    const controls = { forwardMs2: 0, leftMs2: 0 };
    for (const manoeuvre of manoeuvres) {
      const scaleMs2 = getManoeuvreLevel(manoeuvre, timeS) * GRAVITY_MS2;
      controls.forwardMs2 += (manoeuvre.forwardG ?? 0) * scaleMs2;
      controls.leftMs2 += (manoeuvre.leftG ?? 0) * scaleMs2;
    }
    return controls;
  });
  return senseDrive(states, options);
}

/** A straight drive at a constant speed, which scores 100. */
export function simulateCruise(options: ScenarioOptions = {}): Recording {
  return simulateManoeuvres([], options);
}

/** A drive at 60 km/h with one stop after 50 s, and a gentle start 10 s later. */
export function simulateHardStop({
  decelerationG = 0.5,
  ...options
}: ScenarioOptions & { decelerationG?: number } = {}): Recording {
  const stop = { startS: 50, durationS: 10, rampS: 0.5, forwardG: -decelerationG };
  const restart = { startS: 60, durationS: 16, rampS: 2, forwardG: 0.12 };
  return simulateManoeuvres([stop, restart], options);
}
