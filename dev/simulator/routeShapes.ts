import { wrapDegrees } from '../../src/analysis/geo';
import { smoothGaussian } from '../../src/analysis/signal/gaussian';
import { interpolateAt, resampleLinear } from '../../src/analysis/signal/interpolation';
import { RADIANS_PER_DEGREE } from '../../src/analysis/units';
import routeShapes from '../assets/route-shapes.json';

export const ROUTE_SHAPE_COUNT = routeShapes.length;
const CELL_M = 5;
const HEADING_SIGMA_M = 15;

export interface RouteShape {
  lengthM: number;
  /** Beyond `lengthM` the shape repeats, in alternating order, so that the road has no kink. */
  getHeadingRad(distanceM: number): number;
  getAltitudeM(distanceM: number): number;
}

/** Builds a road from one of the winding centre lines, whose points are [eastM, northM]. */
export function loadRouteShape(routeIndex: number): RouteShape {
  const points = routeShapes[routeIndex % ROUTE_SHAPE_COUNT];
  const positionsM: number[] = [];
  const headingsDeg: number[] = [];
  let lengthM = 0;
  points.slice(1).forEach(([eastM, northM], index) => {
    const [stepEastM, stepNorthM] = [eastM - points[index][0], northM - points[index][1]];
    const bearingDeg = Math.atan2(stepEastM, stepNorthM) / RADIANS_PER_DEGREE;
    const previousDeg = headingsDeg.at(-1) ?? bearingDeg;
    positionsM.push(lengthM);
    headingsDeg.push(previousDeg + wrapDegrees(bearingDeg - previousDeg));
    lengthM += Math.hypot(stepEastM, stepNorthM);
  });
  const grid = { start: 0, step: CELL_M, count: Math.ceil(lengthM / CELL_M) + 1 };
  const cellsDeg = smoothGaussian(
    resampleLinear(positionsM, headingsDeg, grid),
    HEADING_SIGMA_M / CELL_M,
  );
  return {
    lengthM,
    getHeadingRad: (distanceM) => {
      const foldedM = lengthM - Math.abs((distanceM % (2 * lengthM)) - lengthM);
      return interpolateAt(cellsDeg, foldedM / CELL_M) * RADIANS_PER_DEGREE;
    },
    getAltitudeM: (distanceM) =>
      620 + 90 * Math.sin(distanceM / 1900 + routeIndex) + 11 * Math.sin(distanceM / 340),
  };
}
