import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '../../analysis/samples';

/** Replaces each platform's markers for a missing value with null. */
export function toLocationFix({ timestamp, coords }: LocationObject): LocationFix {
  const measurements =
    Platform.OS === 'ios' ? readIosMeasurements(coords) : readAndroidMeasurements(coords);
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    ...measurements,
  };
}

type Measurements = Pick<LocationFix, 'altM' | 'speedMs' | 'headingDeg'>;

function dropNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Core Location marks a missing value, or its accuracy, with a negative number. */
function readIosMeasurements(coords: LocationObject['coords']): Measurements {
  return {
    altM: dropNegative(coords.altitudeAccuracy) === null ? null : coords.altitude,
    speedMs: dropNegative(coords.speed),
    headingDeg: dropNegative(coords.heading),
  };
}

/**
 * Android reports a missing value as exactly 0. A zero speed is also what a stopped car reports,
 * so it is kept here and the analysis checks it against the positions.
 */
function readAndroidMeasurements(coords: LocationObject['coords']): Measurements {
  return {
    altM: coords.altitude === 0 ? null : coords.altitude,
    speedMs: dropNegative(coords.speed),
    headingDeg: coords.heading === 0 ? null : coords.heading,
  };
}
