import { decodeRoute } from '../../../analysis/polyline';
import { createProjection } from '../../../utils/routeProjection';
import { getRange } from '../../charts/chartScale';
import type { Box } from '../cardDesign';

/** The box of `boxes` in which the route is drawn largest. */
export function chooseRouteBox(polyline: string[], boxes: Box[]): Box {
  const coordinates = decodeRoute(polyline).flat();

  function measureDiagonal(box: Box) {
    const points = coordinates.map(createProjection(coordinates, { ...box, padding: 0 }));
    const xRange = getRange(points.map(({ x }) => x));
    const yRange = getRange(points.map(({ y }) => y));
    return Math.hypot(xRange.max - xRange.min, yRange.max - yRange.min);
  }

  return boxes.reduce((best, box) => (measureDiagonal(box) > measureDiagonal(best) ? box : best));
}
