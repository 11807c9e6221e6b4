import { computeBounds, METRES_PER_DEGREE, wrapDegrees } from '../geo';
import type { Coordinate } from '../samples';
import { countBelow } from '../signal/interpolation';
import { splitRange } from '../signal/ranges';
import { getFixCoordinates, getLegs } from '../track/trackLookup';
import type { Bounds, GpsTrack, IndexRange, YieldControl } from '../types';
import { RADIANS_PER_DEGREE } from '../units';
import { projectOnSegment, type SegmentProjection } from './segmentDistance';

const SEGMENTS_PER_BOX = 16;

/** Segment `index` joins fix `index` to the next. */
export interface SegmentHit extends SegmentProjection {
  index: number;
}

export interface SegmentIndex {
  /** The first segment of `range` that passes within `radiusM` of `point`, or null. */
  findFirstHit(point: Coordinate, radiusM: number, range: IndexRange): SegmentHit | null;
}

interface Box extends IndexRange {
  bounds: Bounds;
  /** The fixes from `start` to `end` inclusive. */
  coordinates: Coordinate[];
}

function isNearBounds(point: Coordinate, radiusDeg: number, bounds: Bounds): boolean {
  if (point.lat < bounds.minLat - radiusDeg || point.lat > bounds.maxLat + radiusDeg) return false;
  const halfWidthDeg = (bounds.maxLon - bounds.minLon) / 2;
  const outsideDeg = Math.abs(wrapDegrees(point.lon - bounds.minLon - halfWidthDeg)) - halfWidthDeg;
  return outsideDeg * Math.cos(point.lat * RADIANS_PER_DEGREE) <= radiusDeg;
}

/** Groups the segments of `track` into bounding boxes. A GPS gap is not a segment. */
export async function buildSegmentIndex(
  track: GpsTrack,
  yieldControl: YieldControl,
): Promise<SegmentIndex> {
  const boxes: Box[] = [];
  for (const leg of getLegs(track)) {
    for (const { start, end } of splitRange({ ...leg, end: leg.end - 1 }, SEGMENTS_PER_BOX)) {
      const coordinates = getFixCoordinates(track, { start, end: end + 1 });
      const bounds = computeBounds(coordinates);
      if (bounds) boxes.push({ start, end, bounds, coordinates });
      await yieldControl();
    }
  }
  const boxEnds = boxes.map((box) => box.end);

  return {
    findFirstHit(point, radiusM, range) {
      const radiusDeg = radiusM / METRES_PER_DEGREE;
      for (
        let next = countBelow(boxEnds, range.start + 1);
        boxes[next]?.start < range.end;
        next++
      ) {
        const { start, end, bounds, coordinates } = boxes[next];
        if (!isNearBounds(point, radiusDeg, bounds)) continue;
        for (let index = Math.max(start, range.start); index < end && index < range.end; index++) {
          const offset = index - start;
          const projection = projectOnSegment(point, coordinates[offset], coordinates[offset + 1]);
          if (projection.distanceM <= radiusM) return { index, ...projection };
        }
      }
      return null;
    },
  };
}
