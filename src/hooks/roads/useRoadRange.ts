import { useMemo, useState } from 'react';

import { findRoadRangeProblem } from '../../analysis/roads/buildRoad';
import type { Coordinate } from '../../analysis/samples';
import { getCoordinateAtDistance, getTrackLengthM } from '../../analysis/track/trackLookup';
import type { DistanceRange, Track } from '../../analysis/types';
import {
  buildOutline,
  moveBound,
  type RangeBound,
  sliceOutline,
  snapToOutline,
} from '../../services/roads/rangeEditing';

export interface RoadRange {
  range: DistanceRange;
  lengthM: number;
  /** The selected part of the route. */
  line: Coordinate[];
  problem: ReturnType<typeof findRoadRangeProblem>;
  isEdited: boolean;
  getBoundCoordinate(bound: RangeBound): Coordinate;
  moveToDistance(bound: RangeBound, distanceM: number): void;
  moveToCoordinate(bound: RangeBound, coordinate: Coordinate): void;
}

/** The one selection that both the map's handles and the slider's handles edit. */
export function useRoadRange(track: Track, initialRange: DistanceRange): RoadRange {
  const [range, setRange] = useState(initialRange);
  const outline = useMemo(() => buildOutline(track), [track]);
  const line = useMemo(() => sliceOutline(track, outline, range), [track, outline, range]);

  function moveToDistance(bound: RangeBound, distanceM: number): void {
    setRange((current) => moveBound(current, bound, distanceM, getTrackLengthM(track)));
  }

  return {
    range,
    line,
    lengthM: range.endM - range.startM,
    problem: findRoadRangeProblem(track, range),
    isEdited: range.startM !== initialRange.startM || range.endM !== initialRange.endM,
    getBoundCoordinate: (bound) => getCoordinateAtDistance(track, range[bound]),
    moveToDistance,
    moveToCoordinate: (bound, coordinate) =>
      moveToDistance(bound, snapToOutline(outline, coordinate, range[bound])),
  };
}
