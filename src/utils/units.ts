export type Units = 'metric' | 'imperial';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const KW_PER_HP = 0.7457;

/** Regions whose road signs are in miles. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export function getDefaultUnits(regionCode: string | null): Units {
  return regionCode !== null && IMPERIAL_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric';
}

/** Returns kilometres or miles. */
export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / (units === 'metric' ? 1000 : METRES_PER_MILE);
}

/** Returns km/h or mph. */
export function convertSpeed(speedKmh: number, units: Units): number {
  return convertDistance(speedKmh * 1000, units);
}

/** Returns metres or feet. */
export function convertElevation(elevationM: number, units: Units): number {
  return units === 'metric' ? elevationM : elevationM / METRES_PER_FOOT;
}

/** Returns kW or hp. */
export function convertPower(powerKw: number, units: Units): number {
  return units === 'metric' ? powerKw : powerKw / KW_PER_HP;
}

/** The inverse of `convertPower`, for values that the user types. */
export function convertPowerToKw(power: number, units: Units): number {
  return units === 'metric' ? power : power * KW_PER_HP;
}
