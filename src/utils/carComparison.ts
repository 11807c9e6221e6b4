import type { CarFields } from '../models/car';

export interface ComparedCar extends Omit<CarFields, 'powerKw'> {
  id: string;
  /** Absolute. */
  photoUri: string | null;
  avgScore: number | null;
  driveCount: number;
  distanceM: number;
}

/** The car with the highest average score; on a tie, the one with more drives. */
export function findSmoothestCar(cars: readonly ComparedCar[]): ComparedCar | null {
  const scoredCars = cars
    .filter((car) => car.avgScore !== null)
    .sort(
      (first, second) =>
        Number(second.avgScore) - Number(first.avgScore) || second.driveCount - first.driveCount,
    );
  return scoredCars[0] ?? null;
}

/** The model, with the year when another car has the same model. */
export function getShortCarName(car: ComparedCar, cars: readonly ComparedCar[]): string {
  const isAmbiguous = cars.some((other) => other.id !== car.id && other.model === car.model);
  return isAmbiguous ? `${car.year} ${car.model}` : car.model;
}
