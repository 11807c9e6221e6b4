import { getExportPage } from '../../api/export';
import { downloadFile } from '../../api/media';
import { explainFailure, type ExportContext } from './exportContext';

function getPhotoEntryPath(urlOrPath: string): string {
  return `photos/${urlOrPath.slice(urlOrPath.lastIndexOf('/') + 1)}`;
}

/** Adds what only the server stores, a file for each kind of record. Resolves to its photo URLs. */
async function addServerRecords({ account, archive, signal }: ExportContext): Promise<string[]> {
  const recordsByKind = new Map<string, unknown[]>();
  const photoUrls: string[] = [];
  let cursor: string | null = null;
  do {
    const request = getExportPage(account.api, cursor, signal);
    const { user, records, nextCursor } = await explainFailure(request, { reason: 'server' });
    if (cursor === null) await archive.addJson('user.json', user);
    for (const [kind, pageRecords] of Object.entries(records)) {
      const allRecords = recordsByKind.get(kind) ?? [];
      allRecords.push(...pageRecords);
      recordsByKind.set(kind, allRecords);
    }
    photoUrls.push(...records.images.map(({ url }) => url));
    cursor = nextCursor;
  } while (cursor !== null);

  for (const [kind, records] of recordsByKind) await archive.addJson(`${kind}.json`, records);
  return photoUrls;
}

/** Adds what waits on this phone to be sent. Resolves to the paths of its photos. */
async function addUnsentRecords({ account, archive }: ExportContext): Promise<string[]> {
  const comments = await account.social.comments.queue.listEntries();
  const likes = await account.social.likes.queue.listEntries();
  const [avatar] = await account.avatar.queue.listEntries();
  const avatarPath = avatar?.payload.path;
  await archive.addJson('unsent.json', {
    comments: comments.flatMap(({ id, payload: { driveId, draft } }) =>
      draft ? [{ id, driveId, body: draft.body, createdAt: draft.createdAt }] : [],
    ),
    likes: likes.map(({ id, payload }) => ({ driveId: id, isLiked: payload.isLiked })),
    avatarFile: avatarPath ? getPhotoEntryPath(avatarPath) : null,
  });
  return avatarPath ? [avatarPath] : [];
}

/** Resolves to the paths of the car photos that are not uploaded yet. */
async function addCars({ account, archive }: ExportContext): Promise<string[]> {
  const unsentPaths: string[] = [];
  const cars = (await account.cars.listCars()).map(
    ({ photoPath, uploadedPhotoUrl, upload, ...car }) => {
      const unsentPath = uploadedPhotoUrl === null ? photoPath : null;
      if (unsentPath) unsentPaths.push(unsentPath);
      const photo = unsentPath ?? uploadedPhotoUrl ?? car.photoUrl;
      return { ...car, photoFile: photo && getPhotoEntryPath(photo) };
    },
  );
  await archive.addJson('cars.json', cars);
  return unsentPaths;
}

/** Adds everything except the drives. */
export async function addAccountData(context: ExportContext): Promise<void> {
  const { account, archive, signal } = context;
  // Local data is read first, so that an item which is sent meanwhile is in the server's answer.
  const photoPaths = [...(await addCars(context)), ...(await addUnsentRecords(context))];
  for (const path of photoPaths) {
    const bytes = await explainFailure(account.device.files.readBytes(path), { reason: 'photo' });
    archive.addPhoto(getPhotoEntryPath(path), bytes);
  }
  for (const url of await addServerRecords(context)) {
    const bytes = await explainFailure(downloadFile(account.api, url, signal), { reason: 'photo' });
    archive.addPhoto(getPhotoEntryPath(url), bytes);
  }
  const roads = (await account.roads.listRoads()).map(({ upload, ...road }) => road);
  await archive.addJson('roads.json', roads);
  await archive.addJson('roadRuns.json', await account.roads.listRuns());
}
