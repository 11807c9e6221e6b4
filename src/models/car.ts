import type { DriveTotals } from './drive';
import type { UploadState } from './upload';

export type Drivetrain = 'fwd' | 'rwd' | 'awd';

export interface CarFields {
  make: string;
  model: string;
  year: number;
  powerKw: number | null;
  drivetrain: Drivetrain | null;
}

export interface CarRecord extends CarFields {
  id: string;
  photoUrl: string | null;
  photoThumbnailUrl: string | null;
  archivedAt: string | null;
  createdAt: string;
  /** 0 until the server has stored the car. */
  revision: number;
}

export interface CarStatistics extends Pick<DriveTotals, 'driveCount' | 'distanceM' | 'avgScore'> {
  lastDrivenAt: string | null;
}

export interface StoredCar extends CarRecord {
  /** The FileStorage path of a photo that was picked on this phone. It precedes `photoUrl`. */
  photoPath: string | null;
  /** The URL that `photoPath` was uploaded as; null while its upload is pending. */
  uploadedPhotoUrl: string | null;
}

export interface Car extends StoredCar {
  statistics: CarStatistics;
  upload: UploadState;
}
