import type { Moment } from '../models/drive';

export function findHardestBraking(moments: Moment[]): Moment | undefined {
  const brakings = moments.filter(({ kind }) => kind === 'hardBrake');
  return brakings.sort((first, second) => second.valueG - first.valueG).at(0);
}

/** The moments that are always marked on the map: hardest braking, top speed and peak corner. */
export function getLandmarkMoments(moments: Moment[]): Moment[] {
  const hardestBraking = findHardestBraking(moments);
  return moments.filter(
    (moment) =>
      moment === hardestBraking || moment.kind === 'topSpeed' || moment.kind === 'peakCorner',
  );
}

/** The moments that cost points, the most costly first. */
export function getPenalties(moments: Moment[]): Moment[] {
  return moments
    .filter(({ pointsLost }) => pointsLost > 0)
    .sort((first, second) => second.pointsLost - first.pointsLost || first.t - second.t);
}
