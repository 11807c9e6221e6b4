import { wrapDegrees } from '../analysis/geo';
import type { Coordinate } from '../analysis/samples';

export interface Point {
  x: number;
  y: number;
}

interface ProjectionFrame {
  width: number;
  height: number;
  padding: number;
}

/** Returns a function that maps `coordinates` to the centre of `frame`, north up and undistorted. */
export function createProjection(
  coordinates: Coordinate[],
  { width, height, padding }: ProjectionFrame,
): (coordinate: Coordinate) => Point {
  const origin = coordinates[0] ?? { lat: 0, lon: 0 };
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);

  function convertToPlane({ lat, lon }: Coordinate): Point {
    // Wrapping the difference keeps a route that crosses the antimeridian in one piece.
    return { x: wrapDegrees(lon - origin.lon) * lonScale, y: origin.lat - lat };
  }

  const min = { x: 0, y: 0 };
  const max = { x: 0, y: 0 };
  for (const { x, y } of coordinates.map(convertToPlane)) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }

  const scale = Math.min(
    Math.max(0, width - 2 * padding) / Math.max(max.x - min.x, Number.EPSILON),
    Math.max(0, height - 2 * padding) / Math.max(max.y - min.y, Number.EPSILON),
  );

  return (coordinate) => {
    const { x, y } = convertToPlane(coordinate);
    return {
      x: width / 2 + (x - (min.x + max.x) / 2) * scale,
      y: height / 2 + (y - (min.y + max.y) / 2) * scale,
    };
  };
}

export function createSvgPath(points: Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

/** As `createSvgPath`, with each corner replaced by a curve that starts within `radius` of it. */
export function createRoundedSvgPath(points: Point[], radius: number): string {
  return points
    .map((point, index) => {
      if (index === 0) return `M${formatPoint(point)}`;
      if (index === points.length - 1) return `L${formatPoint(point)}`;
      const curveStart = moveTowards(point, points[index - 1], radius);
      const curveEnd = moveTowards(point, points[index + 1], radius);
      return `L${formatPoint(curveStart)}Q${formatPoint(point)} ${formatPoint(curveEnd)}`;
    })
    .join('');
}

/** Moves at most half of the way, so that the curves of neighbouring corners never cross. */
function moveTowards(start: Point, target: Point, distance: number): Point {
  const fraction = Math.min(0.5, distance / Math.hypot(target.x - start.x, target.y - start.y));
  return {
    x: start.x + (target.x - start.x) * fraction,
    y: start.y + (target.y - start.y) * fraction,
  };
}

function formatPoint({ x, y }: Point) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
