import { analyzeDrive } from '../../src/analysis/analyzeDrive';
import type { Audience } from '../../src/models/drive';
import { ROUTE_SHAPE_COUNT } from '../simulator/routeShapes';
import { DEFAULT_ORIGIN } from '../simulator/sensors';
import { type DriveOptions, simulateDrive } from '../simulator/simulateDrive';
import { MEMBERS, type SeedMember } from './members';
import type { MemberSession } from './memberSession';

const HOUR_MS = 3_600_000;
/** These lists have different lengths, so that cycling through them varies the combinations. */
const START_HOURS = [8, 14, 18, 10, 16];
const DURATIONS_MIN = [17, 9, 13, 21, 10, 15, 9];
const CAR_INDEXES = [0, 0, 1, 0, 2, 1];
/** Each member has a few regular roads, so that a saved road gets several runs. */
const ROUTE_COUNT_PER_MEMBER = 3;
const ROUTE_SPACING_DEG = 0.2;
/** From this index on, a smooth driver's older drives are average, so that Insights has a trend. */
const FIRST_EARLY_DRIVE_INDEX = 11;
const PRIVATE_DRIVE_INDEX = 6;

const getCyclicItem = <Item>(items: Item[], index: number): Item => items[index % items.length];

function getStartTimeMs(daysAgo: number, memberIndex: number, driveIndex: number): number {
  if (daysAgo === 0) return Date.now() - (2 + memberIndex) * HOUR_MS;
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  const minute = (driveIndex * 17 + memberIndex * 7) % 60;
  const startTimeMs = date.setHours(getCyclicItem(START_HOURS, driveIndex + memberIndex), minute);
  return Math.min(startTimeMs, Date.now() - 12 * HOUR_MS);
}

function planDrive(member: SeedMember, driveIndex: number): DriveOptions {
  const memberIndex = MEMBERS.indexOf(member);
  const routeIndex = (memberIndex + (driveIndex % ROUTE_COUNT_PER_MEMBER) * 2) % ROUTE_SHAPE_COUNT;
  const isEarlyDrive = driveIndex >= FIRST_EARLY_DRIVE_INDEX && member.style === 'smooth';
  return {
    routeIndex,
    origin: { ...DEFAULT_ORIGIN, lon: DEFAULT_ORIGIN.lon + routeIndex * ROUTE_SPACING_DEG },
    style: isEarlyDrive ? 'average' : member.style,
    seed: memberIndex * 100 + driveIndex + 1,
    startedAt: getStartTimeMs(member.driveDaysAgo[driveIndex], memberIndex, driveIndex),
    durationS: getCyclicItem(DURATIONS_MIN, driveIndex + memberIndex * 3) * 60,
  };
}

function chooseAudience(member: SeedMember, driveIndex: number): Audience {
  if (driveIndex === PRIVATE_DRIVE_INDEX) return 'private';
  return member.isPublic ? 'everyone' : 'followers';
}

/** Simulates, scores and saves the drives that the member does not have yet. */
export async function seedDrives({ member, account, device }: MemberSession): Promise<void> {
  const cars = await account.cars.listCars();
  const { driveCount } = await account.drives.getTotals();

  for (let driveIndex = driveCount; driveIndex < member.driveDaysAgo.length; driveIndex += 1) {
    const car = member.cars.at(getCyclicItem(CAR_INDEXES, driveIndex)) ?? member.cars.at(0);
    await account.drives.saveDrive({
      id: device.crypto.createUuid(),
      analysis: await analyzeDrive(simulateDrive(planDrive(member, driveIndex))),
      carId: cars.find(({ model }) => model === car?.model)?.id ?? null,
      title: member.driveTitles?.[driveIndex],
      audience: chooseAudience(member, driveIndex),
      timeZone: device.clock.getTimeZone(),
      source: 'recorded',
    });
    await account.sync.synchronize();
  }
}
