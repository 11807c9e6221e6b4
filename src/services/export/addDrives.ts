import { writeGpx } from '../../analysis/gpx/writeGpx';
import { packTrack } from '../../analysis/track/packedTrack';
import type { Drive, DriveListItem } from '../../models/drive';
import { getLocalDate } from '../../utils/calendar';
import { formatCarName } from '../../utils/formatCarName';
import { explainFailure, type ExportContext } from './exportContext';

const PAGE_SIZE = 200;

export async function listAllDrives({
  account,
  yieldControl,
}: ExportContext): Promise<DriveListItem[]> {
  const drives: DriveListItem[] = [];
  let page: DriveListItem[];
  do {
    page = await account.drives.listDrives({ after: drives.at(-1), limit: PAGE_SIZE });
    drives.push(...page);
    await yieldControl();
  } while (page.length === PAGE_SIZE);
  return drives;
}

/** GPX has no place for acceleration, so the whole stored track is added beside it. */
async function addTrackFiles(context: ExportContext, drive: Drive, carName: string | null) {
  const { account, archive, signal, yieldControl, getDriveTitle } = context;
  const loading = account.tracks.loadTrack(drive.id, signal);
  const track = await explainFailure(loading, { reason: 'track', drive });
  const baseName = `${getLocalDate(drive.startedAt, drive.timeZone)}-${drive.id}`;
  const files = { gpxFile: `gpx/${baseName}.gpx`, trackFile: `tracks/${baseName}.json` };
  const labels = { name: getDriveTitle(drive), description: carName };
  await archive.addText(files.gpxFile, await writeGpx(track, labels, yieldControl));
  await archive.addText(files.trackFile, JSON.stringify(await packTrack(track, yieldControl)));
  return files;
}

const joinAsJsonArray = (items: string[]) => `[\n${items.join(',\n')}\n]\n`;

/** Resolves to the number of drives added, which is lower if one was deleted meanwhile. */
export async function addDrives(
  context: ExportContext,
  driveIds: readonly string[],
  onDriveAdded: (addedCount: number) => void,
): Promise<number> {
  const { account, archive } = context;
  const cars = await account.cars.listCars();
  const carNames = new Map<string | null, string>(cars.map((car) => [car.id, formatCarName(car)]));
  // Each record is serialised at once, so that no single step grows with the history.
  const driveRecords: string[] = [];
  const momentRecords: string[] = [];
  for (const driveId of driveIds) {
    const drive = await account.drives.getDrive(driveId);
    if (!drive) continue;
    const { upload, ...record } = drive;
    const files = await addTrackFiles(context, drive, carNames.get(drive.carId) ?? null);
    driveRecords.push(JSON.stringify({ ...record, ...files }));
    for (const moment of await account.drives.listMoments(driveId)) {
      momentRecords.push(JSON.stringify({ driveId, ...moment }));
    }
    onDriveAdded(driveRecords.length);
  }
  await archive.addText('drives.json', joinAsJsonArray(driveRecords));
  await archive.addText('moments.json', joinAsJsonArray(momentRecords));
  return driveRecords.length;
}
