import { screen } from '@testing-library/react-native';

import { createGpxFile, createGpxText } from '../../../dev/testing/createGpxText';
import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

it('shows a result for each picked file', async () => {
  const phone = await startPhone();
  const text = await createGpxText('Larch Pass');
  phone.device.files.nextDocuments = [
    createGpxFile('plan.gpx', '<gpx><rte/></gpx>'),
    createGpxFile('pass.gpx', text),
    createGpxFile('pass copy.gpx', text),
  ];
  renderApp(phone, 'Import');

  await pressControl('Choose files');

  expect(await screen.findByText('Already in your drives')).toBeOnTheScreen();
  expect(screen.getByText(/This file has no recorded track/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Larch Pass/ })).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 files imported')).toBeOnTheScreen();
});

it('opens an imported drive', async () => {
  const phone = await startPhone();
  phone.device.files.nextDocuments = [createGpxFile('pass.gpx', await createGpxText('Larch Pass'))];
  renderApp(phone, 'Import');
  await pressControl('Choose files');

  await pressControl(/Larch Pass/);

  expect(await screen.findByText('Moving time')).toBeOnTheScreen();
});

it('skips the remaining files when the import is stopped', async () => {
  const phone = await startPhone();
  const { bytes } = createGpxFile('', await createGpxText());
  let finishReading = () => {};
  const reading = new Promise<Uint8Array>((resolve) => (finishReading = () => resolve(bytes)));
  phone.device.files.pickDocuments = async () => [
    { name: 'pass.gpx', sizeBytes: bytes.length, readBytes: () => reading },
  ];
  renderApp(phone, 'Import');
  await pressControl('Choose files');

  await pressControl('Stop importing');
  finishReading();

  expect(await screen.findByText('Stopped before it was imported')).toBeOnTheScreen();
  expect(await phone.account.drives.listDrives({ limit: 1 })).toEqual([]);
});

it('says when the file picker fails', async () => {
  const phone = await startPhone();
  phone.device.files.pickDocuments = () => Promise.reject(new Error('No activity found'));
  renderApp(phone, 'Import');

  await pressControl('Choose files');

  expect(await screen.findByText('The file picker didn’t open. Try again.')).toBeOnTheScreen();
});
