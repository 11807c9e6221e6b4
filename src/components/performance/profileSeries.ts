import { buildProfile, type ProfilePoint } from '../../analysis/track/series';
import type { Track } from '../../analysis/types';
import type { Point } from '../../utils/routeProjection';
import { convertElevation, convertSpeed, type Units } from '../../utils/units';
import { getRange, type ValueRange } from '../charts/chartScale';

/** Keeps a level road level, where fitting it to the chart would magnify GPS noise. */
const MIN_ELEVATION_SPAN = 40;
const MIN_SPEED_SPAN = 10;

interface Series {
  points: Point[];
  yRange: ValueRange;
}

interface ProfileSeries {
  profile: ProfilePoint[];
  distanceRangeM: ValueRange;
  speed: Series;
  /** Its points are empty when the track has no altitude. */
  elevation: Series;
}

/** Converts a track to chart series in the user's units, over distance in metres. */
export function createProfileSeries(track: Track, units: Units): ProfileSeries {
  const profile = buildProfile(track);
  const speeds = profile.map(({ distanceM, speedKmh }) => ({
    x: distanceM,
    y: convertSpeed(speedKmh, units),
  }));
  const elevations = profile.flatMap(({ distanceM, altM }) =>
    altM === null ? [] : [{ x: distanceM, y: convertElevation(altM, units) }],
  );
  const { min, max } = getRange(elevations.map(({ y }) => y));
  const elevationSpan = Math.max(MIN_ELEVATION_SPAN, max - min);

  return {
    profile,
    distanceRangeM: { min: 0, max: profile.at(-1)?.distanceM ?? 0 },
    speed: { points: speeds, yRange: getRange([0, MIN_SPEED_SPAN, ...speeds.map(({ y }) => y)]) },
    elevation: {
      points: elevations,
      yRange: { min: min - elevationSpan * 0.15, max: min + elevationSpan },
    },
  };
}
