/** 360 km/h: no road car is faster. */
export const MAX_SPEED_MS = 100;
/** Below this speed the car counts as stationary. */
export const MIN_MOVING_SPEED_MS = 0.5;
/** Below this speed a GPS heading is noise, and the phone may be carried on foot. */
export const MIN_DRIVING_SPEED_MS = 2.5;
/** A longer interval between two fixes has no GPS coverage. */
export const MAX_COVERED_INTERVAL_MS = 3500;
/** A longer interval between two fixes is a marked gap, unless the whole track is sparse. */
export const MIN_GAP_MS = 30_000;
