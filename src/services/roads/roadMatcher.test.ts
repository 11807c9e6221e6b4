import { followWaypoints, offsetCoordinate } from '../../../dev/testing/analysisFixtures';
import {
  addRecording,
  addRoadFromDrive,
  addRoughDrive,
  addSmoothDrive,
  DISTANT_ORIGIN,
} from '../../../dev/testing/roadFixtures';
import { PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import {
  reconnect,
  relaunchPhone,
  startPhone,
  startSecondPhone,
  type TestPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

const SERVER_FAILURE = { status: 503, code: 'service_unavailable' } as const;
/** Passes the road's end, a bend, and then its start. */
const RETURN_TRIP = followWaypoints([
  [2000, 0],
  [1000, 0],
  [650, 600],
  [300, 0],
  [0, 0],
]);

async function startPhoneWithRoad() {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  const sourceDriveId = await addSmoothDrive(phone.account);
  return { ...phone, sourceDriveId, roadId: await addRoadFromDrive(phone.account, sourceDriveId) };
}

/** Uploads drives from another phone, and pulls them to a phone that has no road. */
async function startPhoneWithRemoteDrives(driveCount: number) {
  const first = await startPhone(PRO_SUBSCRIPTION);
  const remoteDriveIds: string[] = [];
  for (let day = 1; day <= driveCount; day++) {
    remoteDriveIds.push(await addSmoothDrive(first.account, day));
  }
  await addSmoothDrive(first.account, 20, { origin: DISTANT_ORIGIN });
  await first.account.sync.synchronize();
  const phone = await startSecondPhone(first);
  return { ...phone, remoteDriveIds, localDriveId: await addSmoothDrive(phone.account, 25) };
}

/** Runs the sync and the matcher until neither has work that can be done now. */
async function runUntilIdle({ account }: TestPhone) {
  await account.roadMatcher.matchPendingDrives();
  await account.sync.synchronize();
  await account.roadMatcher.matchPendingDrives();
  await account.sync.synchronize();
}

async function listRunDriveIds({ account }: TestPhone) {
  return (await account.roads.listRuns()).map(({ driveId }) => driveId);
}

function waitForRunCount(phone: TestPhone, runCount: number) {
  return waitUntil(async () => (await listRunDriveIds(phone)).length === runCount);
}

describe('with stored tracks', () => {
  it('scores a new drive’s run by that stretch', async () => {
    const phone = await startPhoneWithRoad();

    const driveId = await addRoughDrive(phone.account, 2);

    await waitForRunCount(phone, 2);
    const [run] = await phone.account.roads.listRunsOfDrive(driveId);
    expect(run.flowScore).toBeLessThan(100);
  });

  it('matches a new road against earlier drives while offline', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    phone.device.network.setOnline(false);
    const earlierDriveId = await addRoughDrive(phone.account, 1);
    const sourceDriveId = await addSmoothDrive(phone.account, 2);

    await addRoadFromDrive(phone.account, sourceDriveId);

    await waitForRunCount(phone, 2);
    expect(await listRunDriveIds(phone)).toEqual([sourceDriveId, earlierDriveId]);
  });

  it('uploads the runs that it finds', async () => {
    const phone = await startPhoneWithRoad();
    await addRoughDrive(phone.account, 2);

    await runUntilIdle(phone);

    expect(phone.user.roadRuns).toHaveLength(2);
  });

  it('leaves nothing pending for a drive that passes near the road without matching', async () => {
    const phone = await startPhoneWithRoad();
    await addSmoothDrive(phone.account, 2, { origin: offsetCoordinate([0, 120]) });

    await runUntilIdle(phone);

    expect(await listRunDriveIds(phone)).toEqual([phone.sourceDriveId]);
    expect(await phone.account.roadMatcher.countPendingDrives(phone.roadId)).toBe(0);
  });

  it('reads no route or track again after a relaunch', async () => {
    const phone = await startPhoneWithRoad();
    await addSmoothDrive(phone.account, 2, { origin: offsetCoordinate([0, 120]) });
    await runUntilIdle(phone);
    const relaunched = await relaunchPhone(phone);
    const getDrive = jest.spyOn(relaunched.account.drives, 'getDrive');

    await runUntilIdle(relaunched);

    expect(getDrive).not.toHaveBeenCalled();
  });
});

describe('without Pro', () => {
  async function startDowngradedPhone() {
    const phone = await startPhoneWithRoad();
    await runUntilIdle(phone);
    Object.assign(phone.user.me, { tier: 'free', proExpiresAt: null });
    await phone.account.profile.refresh();
    await addRoughDrive(phone.account, 2);
    await runUntilIdle(phone);
    return phone;
  }

  it('matches nothing', async () => {
    const phone = await startDowngradedPhone();

    expect(await listRunDriveIds(phone)).toEqual([phone.sourceDriveId]);
  });

  it('matches the drives of that period after an upgrade', async () => {
    const phone = await startDowngradedPhone();

    Object.assign(phone.user.me, PRO_SUBSCRIPTION);
    await phone.account.profile.refresh();

    await waitForRunCount(phone, 2);
  });
});

describe('with tracks on the server', () => {
  it('downloads only the tracks of candidates', async () => {
    const phone = await startPhoneWithRemoteDrives(1);

    await addRoadFromDrive(phone.account, phone.localDriveId);

    await waitForRunCount(phone, 2);
    await runUntilIdle(phone);
    expect(phone.server.listRequests('getDriveTrack')).toHaveLength(1);
  });

  it('matches a pulled drive that its own phone did not match', async () => {
    const first = await startPhone(PRO_SUBSCRIPTION);
    const second = await startSecondPhone(first);
    await addRoughDrive(second.account, 2);
    await second.account.sync.synchronize();
    await second.services.dispose();
    first.device.network.setOnline(false);
    await addRoadFromDrive(first.account, await addSmoothDrive(first.account));
    await runUntilIdle(first);

    await reconnect(first);

    await waitForRunCount(first, 2);
  });

  it('downloads no track on a restore, for runs or for return trips', async () => {
    const first = await startPhoneWithRoad();
    await addRoughDrive(first.account, 2);
    await addRecording(first.account, RETURN_TRIP);
    await runUntilIdle(first);

    const second = await startSecondPhone(first);
    await runUntilIdle(second);

    expect(await listRunDriveIds(second)).toHaveLength(2);
    expect(first.server.listRequests('getDriveTrack')).toEqual([]);
  });

  it('keeps a drive pending through an offline relaunch and matches it on reconnect', async () => {
    const phone = await startPhoneWithRemoteDrives(1);
    phone.device.network.setOnline(false);
    const roadId = await addRoadFromDrive(phone.account, phone.localDriveId);
    await runUntilIdle(phone);
    expect(await phone.account.roadMatcher.countPendingDrives(roadId)).toBe(1);

    const relaunched = await relaunchPhone(phone);
    await reconnect(relaunched);

    await waitForRunCount(relaunched, 2);
  });

  it('matches the other drives while one download fails', async () => {
    const phone = await startPhoneWithRemoteDrives(2);
    const [olderDriveId, failingDriveId] = phone.remoteDriveIds;
    phone.server.failRequests('getDriveTrack', SERVER_FAILURE, {
      matches: ({ path }) => path.id === failingDriveId,
    });

    await addRoadFromDrive(phone.account, phone.localDriveId);

    await waitForRunCount(phone, 2);
    expect(await listRunDriveIds(phone)).toEqual([phone.localDriveId, olderDriveId]);
  });

  it('retries a failed download', async () => {
    const phone = await startPhoneWithRemoteDrives(1);
    phone.server.failRequests('getDriveTrack', SERVER_FAILURE, { count: 1 });

    await addRoadFromDrive(phone.account, phone.localDriveId);

    await waitForRunCount(phone, 2);
  });

  it('stores no run for a road that is deleted during the download', async () => {
    const phone = await startPhoneWithRemoteDrives(1);
    const releaseDownload = phone.server.holdRequests('getDriveTrack');
    const roadId = await addRoadFromDrive(phone.account, phone.localDriveId);
    await waitUntil(() => phone.server.listRequests('getDriveTrack').length > 0);

    await phone.account.roads.deleteRoad(roadId);
    releaseDownload();
    await runUntilIdle(phone);

    expect(await phone.account.database.selectRows('SELECT * FROM road_runs')).toEqual([]);
  });
});
