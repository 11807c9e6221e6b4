import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { loadSettingsStore } from './settingsStore';

async function createStorage() {
  return (await createFakeDevice()).keyValueStorage;
}

test.each([
  ['US', 'imperial'],
  ['GB', 'imperial'],
  ['DE', 'metric'],
  [null, 'metric'],
])('region %s defaults to %s units', async (regionCode, expectedUnits) => {
  const store = await loadSettingsStore(await createStorage(), regionCode);

  expect(store.getState().units).toBe(expectedUnits);
});

test('changed settings survive a restart', async () => {
  const storage = await createStorage();
  const { setUnits, setTheme } = (await loadSettingsStore(storage, 'US')).getState();

  setUnits('metric');
  setTheme('light');

  const restartedStore = await loadSettingsStore(storage, 'US');
  expect(restartedStore.getState()).toMatchObject({ units: 'metric', theme: 'light' });
});

test('unreadable storage gives the defaults', async () => {
  const storage = await createStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  const store = await loadSettingsStore(storage, 'DE');

  expect(store.getState()).toMatchObject({ units: 'metric', theme: 'system' });
});
