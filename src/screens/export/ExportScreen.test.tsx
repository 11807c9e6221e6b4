import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { addDrive, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone, startSecondPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function startHeldExport() {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  const release = phone.server.holdRequests('getExport');
  renderApp(phone, 'Export');
  await pressControl('Export');
  await screen.findByRole('progressbar', { name: 'Building your export' });
  return { phone, release };
}

it('offers a paid user a ZIP of JSON and GPX files in the share sheet', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  await addDrive(phone.account);
  renderApp(phone, 'Export');

  await pressControl('Export');

  expect(await screen.findByText(/^1 drive · /)).toBeOnTheScreen();
  const [{ uri, mimeType }] = phone.device.sharing.sharedFiles;
  const zip = await JSZip.loadAsync(await phone.device.files.readUri(uri));
  expect(mimeType).toBe('application/zip');
  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining(['drives.json', expect.stringMatching(/\.gpx$/)]),
  );
});

it('shares the finished file again', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  renderApp(phone, 'Export');
  await pressControl('Export');

  await pressControl('Save or share');

  await waitFor(() => expect(phone.device.sharing.sharedFiles).toHaveLength(2));
});

it('returns to the start when the export is cancelled', async () => {
  const { phone, release } = await startHeldExport();

  await pressControl('Cancel');
  release();

  expect(await screen.findByText('Your data, in one file')).toBeOnTheScreen();
  expect(phone.device.sharing.sharedFiles).toEqual([]);
});

it('asks before leaving a running export', async () => {
  const { release } = await startHeldExport();

  await pressControl('Back');

  expect(await screen.findByText('Stop the export?')).toBeOnTheScreen();
  release();
});

it('names the drive whose track cannot be fetched, and succeeds on a retry', async () => {
  const firstPhone = await startPhone(PRO_SUBSCRIPTION);
  await addDrive(firstPhone.account, { title: 'Larch Pass' });
  await firstPhone.account.sync.synchronize();
  const phone = await startSecondPhone(firstPhone);
  const stopFailing = phone.server.failRequests(
    'getDriveTrack',
    { status: 404, code: 'not_found' },
    { count: Infinity },
  );
  renderApp(phone, 'Export');

  await pressControl('Export');
  await screen.findByText(/The track of “Larch Pass” on 14 June 2025/);
  stopFailing();
  await pressControl('Try again');

  expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
});

it('needs a connection', async () => {
  const phone = await startPhone(PRO_SUBSCRIPTION);
  phone.device.network.setOnline(false);

  renderApp(phone, 'Export');

  expect(await screen.findByText('Connect to the internet to export.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('shows a free user the upsell instead', async () => {
  renderApp(await startPhone(), 'Export');

  expect(await screen.findByRole('button', { name: 'See Legato Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});
