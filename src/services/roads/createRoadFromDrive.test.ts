import { addRoadFromDrive, addSmoothDrive, ROAD_RANGE } from '../../../dev/testing/roadFixtures';
import { PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import { startPhone } from '../../../dev/testing/testPhone';
import { createRoadFromDrive } from './createRoadFromDrive';

it('stores the source drive as the first run', async () => {
  const { account } = await startPhone(PRO_SUBSCRIPTION);
  const driveId = await addSmoothDrive(account);

  const roadId = await addRoadFromDrive(account, driveId);

  expect(await account.roads.listRuns()).toMatchObject([{ roadId, driveId, flowScore: 100 }]);
});

it('is idempotent on the id', async () => {
  const { account } = await startPhone(PRO_SUBSCRIPTION);
  const driveId = await addSmoothDrive(account);
  const id = await addRoadFromDrive(account, driveId);

  await createRoadFromDrive(account, { id, name: 'Again', driveId, range: ROAD_RANGE });

  expect(await account.roads.listRoads()).toMatchObject([{ name: 'Larch Pass' }]);
});

it('rejects on a free account', async () => {
  const { account } = await startPhone();
  const driveId = await addSmoothDrive(account);

  await expect(addRoadFromDrive(account, driveId)).rejects.toThrow('canUseRoads');
});
