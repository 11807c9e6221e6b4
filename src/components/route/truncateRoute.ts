import type { Coordinate } from '../../analysis/samples';

/** Returns the first `fraction` (0 to 1) of the route's points, without lines of a single point. */
export function truncateRoute(route: Coordinate[][], fraction: number): Coordinate[][] {
  if (fraction >= 1) return route;
  let remainingCount = Math.round(fraction * route.reduce((sum, line) => sum + line.length, 0));
  const lines = [];
  for (const line of route) {
    if (remainingCount < 2) break;
    lines.push(line.slice(0, remainingCount));
    remainingCount -= line.length;
  }
  return lines;
}
