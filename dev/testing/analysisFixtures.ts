import { createRotation, type Orientation } from '../simulator/orientation';
import { DEFAULT_ORIGIN, DEFAULT_STARTED_AT } from '../simulator/sensors';
import { METRES_PER_DEGREE, wrapDegrees } from '../../src/analysis/geo';
import {
  createMotionColumns,
  getMotionSample,
  toMotionColumns,
  type Coordinate,
  type LocationFix,
  type MotionSample,
  type Recording,
} from '../../src/analysis/samples';
import type { DriveAnalysis, Moment } from '../../src/analysis/types';
import { RADIANS_PER_DEGREE } from '../../src/analysis/units';

/** [eastM, northM] from the simulator's default origin. */
export type Offset = [number, number];

export function offsetCoordinate([eastM, northM]: Offset, origin = DEFAULT_ORIGIN): Coordinate {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / metresPerLonDegree),
  };
}

export function createRecording(fixes: LocationFix[]): Recording {
  const times = fixes.map((fix) => fix.t);
  const [startedAt, endedAt] = [Math.min(...times), Math.max(...times)];
  return { startedAt, endedAt, fixes, motion: createMotionColumns(0) };
}

/** Exact 1 Hz fixes of a car that follows straight lines between `waypoints` at one speed. */
export function followWaypoints(
  waypoints: Offset[],
  speedMs = 20,
  origin = DEFAULT_ORIGIN,
): Recording {
  const fixes: LocationFix[] = [];
  let offsetM = 0;
  waypoints.slice(1).forEach(([toEastM, toNorthM], index) => {
    const [eastM, northM] = waypoints[index];
    const lengthM = Math.hypot(toEastM - eastM, toNorthM - northM);
    const [sin, cos] = [(toEastM - eastM) / lengthM, (toNorthM - northM) / lengthM];
    for (; offsetM <= lengthM; offsetM += speedMs) {
      fixes.push({
        t: DEFAULT_STARTED_AT + fixes.length * 1000,
        ...offsetCoordinate([eastM + sin * offsetM, northM + cos * offsetM], origin),
        altM: 400,
        speedMs,
        headingDeg: (Math.atan2(sin, cos) / RADIANS_PER_DEGREE + 360) % 360,
        accuracyM: 5,
      });
    }
    offsetM -= lengthM;
  });
  return createRecording(fixes);
}

type PeriodS = [startS: number, endS: number];

function isInPeriod({ startedAt }: Recording, t: number, [startS, endS]: PeriodS): boolean {
  return t >= startedAt + startS * 1000 && t < startedAt + endS * 1000;
}

export function editFixes(
  recording: Recording,
  period: PeriodS,
  getChanges: (fix: LocationFix) => Partial<LocationFix>,
): Recording {
  const fixes = recording.fixes.map((fix) =>
    isInPeriod(recording, fix.t, period) ? { ...fix, ...getChanges(fix) } : fix,
  );
  return { ...recording, fixes };
}

export function removeFixes(recording: Recording, period: PeriodS): Recording {
  return {
    ...recording,
    fixes: recording.fixes.filter(({ t }) => !isInPeriod(recording, t, period)),
  };
}

export function listSamples({ motion }: Recording): MotionSample[] {
  return Array.from(motion.t.keys(), (index) => getMotionSample(motion, index));
}

export function editMotion(
  recording: Recording,
  period: PeriodS,
  getChanges: (sample: MotionSample) => Partial<MotionSample>,
): Recording {
  const samples = listSamples(recording).map((sample) =>
    isInPeriod(recording, sample.t, period) ? { ...sample, ...getChanges(sample) } : sample,
  );
  return { ...recording, motion: toMotionColumns(samples) };
}

export function removeMotion(recording: Recording, period: PeriodS): Recording {
  const samples = listSamples(recording).filter(({ t }) => !isInPeriod(recording, t, period));
  return { ...recording, motion: toMotionColumns(samples) };
}

export function rotateAcceleration(sample: MotionSample, orientation: Orientation) {
  const { x, y, z } = createRotation(orientation)({
    x: sample.accelX,
    y: sample.accelY,
    z: sample.accelZ,
  });
  return { accelX: x, accelY: y, accelZ: z };
}

export function listPenalties({ moments }: DriveAnalysis): Moment[] {
  return moments.filter((moment) => moment.pointsLost > 0);
}
