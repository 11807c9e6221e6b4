import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addRoadFromDrive, addRoughDrive, addSmoothDrive } from '../../../dev/testing/roadFixtures';
import { createRun, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone, startSecondPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { enterText, pressControl, renderApp } from '../../../dev/testing/renderApp';

/** The road has a smooth run on 1 June and a rougher one on 2 June. */
async function startPhoneWithRoad() {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  const { account } = phone;
  const smoothDriveId = await addSmoothDrive(account, 1);
  await addRoughDrive(account, 2);
  const roadId = await addRoadFromDrive(account, smoothDriveId);
  await account.roadMatcher.matchPendingDrives();
  await account.sync.synchronize();
  return { ...phone, roadId, smoothDriveId };
}

async function openRoadDetail() {
  const phone = await startPhoneWithRoad();
  renderApp(phone, 'RoadDetail', { roadId: phone.roadId });
  await screen.findByText('Your runs');
  return phone;
}

async function downgradeAccount({ user, account }: TestPhone) {
  Object.assign(user.me, { tier: 'free', proExpiresAt: null });
  await account.profile.refresh();
}

describe('the Roads tab', () => {
  it('offers Pro to a free account', async () => {
    renderApp(await startPhone(), 'RoadsTab');

    expect(await screen.findByRole('button', { name: 'See Legato Pro' })).toBeOnTheScreen();
  });

  it('sends a Pro account with no drives to record one', async () => {
    renderApp(await startPhone(PRO_SUBSCRIPTION), 'RoadsTab');

    await pressControl('New from drive');

    expect(await screen.findByText('Record your first drive')).toBeOnTheScreen();
  });

  it('shows a road’s length, run count, latest date and best score', async () => {
    renderApp(await startPhoneWithRoad(), 'RoadsTab');

    expect(await screen.findByText('0,9 km · 2 runs · 2 June 2025')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Smoothness 100 out of 100/)).toBeOnTheScreen();
  });

  it('keeps a road locked and deletable after a downgrade', async () => {
    const phone = await startPhoneWithRoad();
    await downgradeAccount(phone);
    renderApp(phone, 'RoadsTab');
    expect(await screen.findByLabelText('Larch Pass, locked')).toBeOnTheScreen();

    await pressControl('Delete Larch Pass');
    await pressControl('Delete');

    await waitFor(() => expect(phone.user.roads.size).toBe(0));
  });
});

describe('Road Detail', () => {
  it('ranks the runs by smoothness and marks the latest', async () => {
    await openRoadDetail();

    expect(screen.getByLabelText(/^Rank 1, 1 June 2025, Smoothness 100/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Rank 2, 2 June 2025, Latest/)).toBeOnTheScreen();
  });

  it('shows the latest run below the top ten, and the others on request', async () => {
    const { account, roadId, smoothDriveId } = await openRoadDetail();
    const laps = Array.from({ length: 12 }, (_, index) => ({
      ...createRun(roadId, smoothDriveId, index + 1),
      startedAt: '2025-06-01T10:00:00.000Z',
      flowScore: 100,
    }));
    await account.roads.addRuns(laps);
    expect(await screen.findByLabelText(/^Rank 14, .*Latest/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Rank 11,/)).toBeNull();

    await pressControl('Show more runs');

    expect(await screen.findByLabelText(/^Rank 11,/)).toBeOnTheScreen();
  });

  it('opens directions to the start', async () => {
    const { account, device, roadId } = await openRoadDetail();

    await pressControl('Directions to start');

    const road = await account.roads.getRoad(roadId);
    expect(device.links.openedDirections).toEqual([{ lat: road?.startLat, lon: road?.startLon }]);
  });

  it('opens a run’s drive, which compares it with earlier runs', async () => {
    await openRoadDetail();

    await pressControl(/^Rank 2/);

    expect(await screen.findByText(/below your earlier best of 100/)).toBeOnTheScreen();
  });

  it('renames the road', async () => {
    const { user, roadId } = await openRoadDetail();
    await pressControl('More options');
    await pressControl('Rename road');

    await enterText('Name', ' Quarry  climb ');
    await pressControl('Save');

    await waitFor(() => expect(user.roads.get(roadId)?.name).toBe('Quarry climb'));
  });

  it('keeps the name when the new one is empty', async () => {
    await openRoadDetail();
    await pressControl('More options');
    await pressControl('Rename road');

    await userEvent.clear(await screen.findByLabelText('Name'));
    await pressControl('Save');

    expect(await screen.findByText('Give this road a name.')).toBeOnTheScreen();
  });

  it('deletes the road and keeps its drives', async () => {
    const { user } = await openRoadDetail();
    await pressControl('More options');
    await pressControl('Delete road');

    await pressControl('Delete');

    await waitFor(() => expect(user.roads.size).toBe(0));
    expect(user.drives.size).toBe(2);
  });

  it('says so when the road is deleted while it is open', async () => {
    const { account, roadId } = await openRoadDetail();

    await account.roads.deleteRoad(roadId);

    expect(await screen.findByText('This road was deleted')).toBeOnTheScreen();
  });

  it('gives way to the upsell when Pro ends', async () => {
    await downgradeAccount(await openRoadDetail());

    expect(await screen.findByRole('button', { name: 'See Legato Pro' })).toBeOnTheScreen();
  });

  it('shows a refused upload and sends it again on Retry', async () => {
    const phone = await startPhone(PRO_SUBSCRIPTION);
    phone.server.failRequests('putRoad', { status: 403, code: 'pro_required' }, { count: 1 });
    const roadId = await addRoadFromDrive(phone.account, await addSmoothDrive(phone.account));
    renderApp(phone, 'RoadDetail', { roadId });
    expect(await screen.findByText(/couldn’t confirm Legato Pro/)).toBeOnTheScreen();

    await pressControl('Retry');

    await waitFor(() => expect(phone.user.roadRuns).toHaveLength(1));
  });

  it('counts the drives that wait for a connection, and adds their runs afterwards', async () => {
    const first = await startPhone(PRO_SUBSCRIPTION);
    await addRoughDrive(first.account, 1);
    await first.account.sync.synchronize();
    const phone = await startSecondPhone(first);
    phone.device.network.setOnline(false);
    const roadId = await addRoadFromDrive(phone.account, await addSmoothDrive(phone.account, 2));
    renderApp(phone, 'RoadDetail', { roadId });
    expect(await screen.findByText(/1 more drive will be checked/)).toBeOnTheScreen();

    act(() => phone.device.network.setOnline(true));

    expect(await screen.findByLabelText(/^Rank 2, 1 June/)).toBeOnTheScreen();
  });
});
