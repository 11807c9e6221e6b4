import type { CarFields } from '../../src/models/car';
import type { DrivingStyle } from '../simulator/simulateDrive';
import { DEMO_ACCOUNTS } from './demoAccounts';

export interface SeedCar extends CarFields {
  /** A file in dev/assets, without its extension. */
  photoName: string;
}

export interface SeedMember {
  nickname: string;
  email: string;
  isPublic: boolean;
  isPro?: boolean;
  cars: SeedCar[];
  style: DrivingStyle;
  /** One drive for each entry, newest first. */
  driveDaysAgo: number[];
  /** Titles of the newest drives. The others keep the default title. */
  driveTitles?: string[];
}

function defineCar(
  make: string,
  model: string,
  year: number,
  powerKw: number,
  drivetrain: CarFields['drivetrain'],
  photoName: string,
): SeedCar {
  return { make, model, year, powerKw, drivetrain, photoName };
}

function defineIdentity(nickname: string): Pick<SeedMember, 'nickname' | 'email'> {
  return { nickname, email: `${nickname}@example.com` };
}

export const MEMBERS: SeedMember[] = [
  {
    ...DEMO_ACCOUNTS.friend,
    isPublic: true,
    cars: [defineCar('BMW', '430i', 2022, 180, 'rwd', 'red-coupe')],
    style: 'smooth',
    driveDaysAgo: [0, 1, 3, 5, 9, 16],
    driveTitles: ['Over the ridge'],
  },
  {
    ...defineIdentity('jonas'),
    isPublic: false,
    cars: [defineCar('Volvo', 'V60', 2020, 145, 'awd', 'red-wagon')],
    style: 'smooth',
    driveDaysAgo: [0, 2, 4, 11],
  },
  {
    ...DEMO_ACCOUNTS.pro,
    isPublic: false,
    isPro: true,
    cars: [
      defineCar('Lexus', 'RC 300', 2021, 180, 'rwd', 'graphite-coupe'),
      defineCar('Volkswagen', 'Golf', 2018, 110, 'fwd', 'silver-hatch'),
      defineCar('Volvo', 'V60', 2020, 184, 'awd', 'red-wagon'),
    ],
    style: 'smooth',
    driveDaysAgo: [0, 1, 3, 4, 7, 10, 13, 17, 21, 25, 30, 36, 42, 49, 56, 63, 70, 77],
  },
  {
    ...defineIdentity('sofia_drives'),
    isPublic: true,
    cars: [defineCar('Alpine', 'A110', 2021, 185, 'rwd', 'blue-coupe')],
    style: 'smooth',
    driveDaysAgo: [0, 2, 6, 12],
    driveTitles: ['Coffee run, the long way'],
  },
  {
    ...DEMO_ACCOUNTS.free,
    isPublic: false,
    cars: [defineCar('Mazda', '3', 2019, 90, 'fwd', 'green-hatch')],
    style: 'average',
    driveDaysAgo: [1, 2, 5, 8, 10, 12, 15, 18, 20, 23, 27, 31, 34, 38, 41, 45, 50, 54],
  },
  {
    ...defineIdentity('theo'),
    isPublic: true,
    cars: [defineCar('Honda', 'Civic', 2017, 134, 'fwd', 'silver-hatch')],
    style: 'average',
    driveDaysAgo: [1, 3, 8],
  },
  {
    ...defineIdentity('nina_v'),
    isPublic: false,
    cars: [defineCar('Mini', 'Cooper', 2020, 100, 'fwd', 'green-hatch')],
    style: 'smooth',
    driveDaysAgo: [2, 14],
  },
  {
    ...defineIdentity('marco_gt'),
    isPublic: true,
    cars: [defineCar('Toyota', 'GR86', 2023, 172, 'rwd', 'blue-coupe')],
    style: 'rough',
    driveDaysAgo: [1, 6],
  },
  { ...defineIdentity('maja'), isPublic: false, cars: [], style: 'smooth', driveDaysAgo: [] },
  { ...defineIdentity('kenji_s'), isPublic: false, cars: [], style: 'average', driveDaysAgo: [] },
  { ...defineIdentity('elena'), isPublic: true, cars: [], style: 'smooth', driveDaysAgo: [4] },
];
