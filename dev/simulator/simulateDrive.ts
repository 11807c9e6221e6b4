import type { Coordinate, Recording } from '../../src/analysis/samples';
import { createRandom } from './random';
import { createRouteDriver, type DrivingStyle } from './routeDriver';
import { loadRouteShape } from './routeShapes';
import { DEFAULT_ORIGIN, senseDrive, type SensorOptions } from './sensors';
import { simulateVehicle } from './vehicle';

export type { DrivingStyle };

export interface DriveOptions extends SensorOptions {
  routeIndex?: number;
  style?: DrivingStyle;
  origin?: Coordinate;
  /** Cuts or extends the route to this duration. The default is one pass of 8 to 10 km. */
  durationS?: number;
}

/** Simulates a drive on a winding, hilly road. The same options give the same recording. */
export function simulateDrive(options: DriveOptions = {}): Recording {
  const { routeIndex = 0, style = 'average', origin = DEFAULT_ORIGIN, seed = 1 } = options;
  const route = loadRouteShape(routeIndex);
  const driver = createRouteDriver(route, style, createRandom(-seed), options.durationS);
  const start = { ...origin, speedMs: 0, headingRad: route.getHeadingRad(0) };
  return senseDrive(simulateVehicle(start, driver), {
    getAltitudeM: route.getAltitudeM,
    ...options,
  });
}
