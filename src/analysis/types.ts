import type { Coordinate } from './samples';

export type UnscoredReason = 'tooShort' | 'noSpeedData';
export type PenaltyCategory = 'braking' | 'throttle' | 'cornering';
export type MomentKind = 'hardBrake' | 'topSpeed' | 'peakCorner' | 'penalty';

/** A route is a list of encoded polylines (precision 5), split at GPS gaps. */
export interface DriveRoutes {
  polyline: string[];
  /** The route without its two ends. Empty when nothing remains. */
  sharedPolyline: string[];
  thumbnailPolyline: string[];
  sharedThumbnailPolyline: string[];
}

/** Every field is null on an unscored drive, and for a category that was not measured. */
export interface DriveScores {
  flowScore: number | null;
  brakeScore: number | null;
  throttleScore: number | null;
  cornerScore: number | null;
  brakePointsLost: number | null;
  throttlePointsLost: number | null;
  cornerPointsLost: number | null;
}

export interface DriveStatistics {
  distanceM: number;
  /** An integer. */
  movingTimeS: number;
  avgSpeedKmh: number;
  topSpeedKmh: number;
  elevGainM: number;
  cornerCount: number;
  /** Degrees of heading change per kilometre, 0 to 999. */
  twistIndex: number;
}

export interface DriveSummary extends DriveStatistics, DriveScores, DriveRoutes {
  analysisVersion: number;
  /** ISO 8601 UTC, after the stationary head and tail are trimmed. */
  startedAt: string;
  endedAt: string;
  /** Share of the moving time that was scored from motion samples, 0 to 1. */
  motionCoverage: number;
  unscoredReason: UnscoredReason | null;
}

export interface Moment extends Coordinate {
  kind: MomentKind;
  /** `braking` for kind `hardBrake`, `throttle` or `cornering` for `penalty`, otherwise null. */
  category: PenaltyCategory | null;
  /** Epoch milliseconds, an integer. */
  t: number;
  /** Distance from the start of the drive. */
  distanceM: number;
  /** A magnitude in g; in g/s for category `throttle`. */
  valueG: number;
  speedKmh: number;
  speedBeforeKmh: number;
  speedAfterKmh: number;
  pointsLost: number;
}

/** Cleaned fixes as columns of equal length, in strictly increasing time. */
export interface TrackFixes {
  /** Epoch milliseconds. */
  t: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  /** NaN where missing. */
  altM: Float64Array;
  /** Derived from positions where the receiver reported none. */
  speedMs: Float64Array;
  /** NaN where the car was too slow to have a heading. */
  headingDeg: Float64Array;
  /** Cumulative, from 0 at the first fix. */
  distanceM: Float64Array;
}

/** Evenly spaced, smoothed acceleration in the vehicle frame, in m/s², from one source. */
export interface AccelerationSegment {
  source: 'motion' | 'gps';
  /** Epoch milliseconds of the first value. */
  startT: number;
  intervalMs: number;
  /** Longitudinal, positive forward. */
  accX: Float64Array;
  /** Lateral, positive left. */
  accY: Float64Array;
}

/** The GPS part of a track. */
export interface GpsTrack {
  fixes: TrackFixes;
  /** Ascending indices of the fixes that follow a GPS gap. */
  gapIndices: number[];
  /** False when every speed is derived from positions, as in most GPX files. */
  hasReportedSpeed: boolean;
}

export interface Track extends GpsTrack {
  /** In time order. No segment covers a GPS gap. */
  acceleration: AccelerationSegment[];
}

export interface DriveAnalysis {
  summary: DriveSummary;
  /** In time order. */
  moments: Moment[];
  track: Track;
}

/**
 * Awaited between steps of a long computation, so that the caller can let the JS thread handle
 * other work. A rejection aborts the computation.
 */
export type YieldControl = () => Promise<void>;

/** `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

export interface Bounds {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

/** The part of a saved road that is computed from a drive. */
export interface RoadGeometry {
  polyline: string;
  startLat: number;
  startLon: number;
  endLat: number;
  endLon: number;
  lengthM: number;
  cornerCount: number;
  elevGainM: number;
}

/** A part of a drive, as distances from its start. */
export interface DistanceRange {
  startM: number;
  endM: number;
}

/** One pass of a drive along a road. */
export interface RoadMatch {
  lapIndex: number;
  /** ISO 8601 UTC. */
  startedAt: string;
  /** An integer. */
  durationS: number;
  /** The score of this stretch alone; null when the drive is unscored. */
  flowScore: number | null;
  isBrakingOnly: boolean;
}
