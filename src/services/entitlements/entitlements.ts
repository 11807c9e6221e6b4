import type { Me } from '../../api/types';
import type { Car } from '../../models/car';

/** Every difference between the tiers. Recording is never limited. */
export interface Entitlements {
  isPro: boolean;
  /** How many of the newest drives the owner can open; null is unlimited. */
  driveHistoryLimit: number | null;
  /** How many cars can be unarchived; null is unlimited. */
  carLimit: number | null;
  canUseRoads: boolean;
  canUsePerformancePanel: boolean;
  canUseAllShareStyles: boolean;
  canExport: boolean;
}

export const FREE_DRIVE_HISTORY_LIMIT = 15;

const FREE_ENTITLEMENTS: Entitlements = {
  isPro: false,
  driveHistoryLimit: FREE_DRIVE_HISTORY_LIMIT,
  carLimit: 1,
  canUseRoads: false,
  canUsePerformancePanel: false,
  canUseAllShareStyles: false,
  canExport: false,
};

const PRO_ENTITLEMENTS: Entitlements = {
  isPro: true,
  driveHistoryLimit: null,
  carLimit: null,
  canUseRoads: true,
  canUsePerformancePanel: true,
  canUseAllShareStyles: true,
  canExport: true,
};

type Subscription = Pick<Me, 'tier' | 'proExpiresAt'>;

/** Zero for a free account. It depends on the clock alone, so Pro also expires offline. */
export function getRemainingProTimeMs(
  { tier, proExpiresAt }: Subscription,
  timeMs: number,
): number {
  if (tier !== 'pro' || proExpiresAt === null) return 0;
  return Math.max(Date.parse(proExpiresAt) - timeMs, 0);
}

/** Returns one of two constants, so results can be compared by identity. */
export function getEntitlements(subscription: Subscription, timeMs: number): Entitlements {
  return getRemainingProTimeMs(subscription, timeMs) > 0 ? PRO_ENTITLEMENTS : FREE_ENTITLEMENTS;
}

/** `index` counts from 0 at the newest drive. */
export function isDriveLocked({ driveHistoryLimit }: Entitlements, index: number): boolean {
  return driveHistoryLimit !== null && index >= driveHistoryLimit;
}

type CarCandidate = Pick<Car, 'id' | 'archivedAt'> & {
  statistics: Pick<Car['statistics'], 'lastDrivenAt'>;
};

export function canAddCar({ carLimit }: Entitlements, cars: readonly CarCandidate[]): boolean {
  return carLimit === null || cars.filter((car) => car.archivedAt === null).length < carLimit;
}

export interface CarSelection {
  /** The cars that a new drive can have. */
  selectableCarIds: string[];
  defaultCarId: string | null;
}

/** After a downgrade only one car is selectable: `activeCarId`, or else the last driven. */
export function getCarSelection(
  { carLimit }: Entitlements,
  cars: readonly CarCandidate[],
  activeCarId: string | null,
): CarSelection {
  const currentCars = cars.filter((car) => car.archivedAt === null);
  if (currentCars.length === 0) return { selectableCarIds: [], defaultCarId: null };

  const lastDrivenCar = currentCars.reduce((latest, car) =>
    (car.statistics.lastDrivenAt ?? '') > (latest.statistics.lastDrivenAt ?? '') ? car : latest,
  );
  if (carLimit === null) {
    return { selectableCarIds: currentCars.map(({ id }) => id), defaultCarId: lastDrivenCar.id };
  }
  const activeCar = currentCars.find(({ id }) => id === activeCarId) ?? lastDrivenCar;
  return { selectableCarIds: [activeCar.id], defaultCarId: activeCar.id };
}
