import type { Point } from '../../../utils/routeProjection';

const DIRECTION_COUNT = 12;
/** From a mark to the centre of its label, in card units. */
const LABEL_DISTANCE = 22;
/** Half the width of a label of three digits. */
const EDGE_MARGIN = 9;

/** For each mark, the label position inside `size` that is farthest from the route and earlier labels. */
export function positionMarkLabels(
  marks: Point[],
  route: Point[],
  size: { width: number; height: number },
): Point[] {
  const labels: Point[] = [];

  function measureClearance({ x, y }: Point) {
    const edgeDistance = Math.min(x, y, size.width - x, size.height - y);
    if (edgeDistance < EDGE_MARGIN) return -1;
    return [...route, ...labels].reduce(
      (clearance, point) => Math.min(clearance, Math.hypot(point.x - x, point.y - y)),
      Infinity,
    );
  }

  for (const mark of marks) {
    const candidates = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / DIRECTION_COUNT;
      return {
        x: mark.x + LABEL_DISTANCE * Math.cos(angleRad),
        y: mark.y + LABEL_DISTANCE * Math.sin(angleRad),
      };
    });
    const clearances = candidates.map(measureClearance);
    labels.push(candidates[clearances.indexOf(Math.max(...clearances))]);
  }
  return labels;
}
