import type { Random } from '../../dev/simulator/random';
import type { DriveFields } from '../../src/models/drive';
import type { AccountServices } from '../../src/services/account/createAccountServices';
import { addCar, addDrive, addRoad, createRun } from '../../dev/testing/factories';
import type { History } from './History';

const AUDIENCES = ['private', 'followers', 'everyone'] as const;
/** Edits go to the newest drives, so that both phones often change the same one. */
const CONTESTED_DRIVE_COUNT = 4;
const FIRST_START_MS = Date.parse('2025-01-01T00:00:00Z');

interface OperationContext {
  phoneName: string;
  account: AccountServices;
  history: History;
  random: Random;
  /** Unique to the operation. */
  step: number;
}

/** Resolves to false when the phone has nothing to apply it to. */
type Operation = (context: OperationContext) => Promise<boolean>;

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random.drawUniform(0, items.length))];
}

async function drawDriveId({ account, random }: OperationContext, limit = CONTESTED_DRIVE_COUNT) {
  const ids = (await account.drives.listDrives({ limit })).map(({ id }) => id);
  return drawItem(random, ids) as string | undefined;
}

async function drawCarId({ account, random }: OperationContext) {
  const ids = (await account.cars.listCars()).map(({ id }) => id);
  return drawItem(random, ids) as string | undefined;
}

async function drawRoadId({ account, random }: OperationContext) {
  const ids = (await account.roads.listRoads()).map(({ id }) => id);
  return drawItem(random, ids) as string | undefined;
}

function createOperation(
  drawId: (context: OperationContext) => Promise<string | undefined>,
  apply: (context: OperationContext, id: string) => Promise<unknown>,
): Operation {
  return async (context) => {
    const id = await drawId(context);
    if (id) await apply(context, id);
    return id !== undefined;
  };
}

function createDriveEdit(
  drawChanges: (context: OperationContext) => Promise<Partial<DriveFields>>,
) {
  return createOperation(drawDriveId, async (context, id) => {
    const { account, history, phoneName } = context;
    const changes = await drawChanges(context);
    const seenDrive = await account.drives.getDrive(id);
    if (!seenDrive) return;
    history.recordEdit(phoneName, seenDrive, changes);
    await account.drives.updateDrive(id, changes);
  });
}

const createDrive: Operation = async (context) => {
  const id = await addDrive(context.account, {
    carId: (await drawCarId(context)) ?? null,
    audience: drawItem(context.random, AUDIENCES),
    summary: { startedAt: new Date(FIRST_START_MS + context.step * 3_600_000).toISOString() },
  });
  context.history.createdDriveIds.add(id);
  return true;
};

const deleteDrive = createOperation(
  (context) => drawDriveId(context, 2 * CONTESTED_DRIVE_COUNT),
  async ({ account, history }, id) => {
    history.deletedIds.add(id);
    await account.drives.deleteDrive(id);
  },
);

const deleteRoad = createOperation(drawRoadId, async ({ account, history }, id) => {
  history.deletedIds.add(id);
  await account.roads.deleteRoad(id);
});

const addRun = createOperation(drawRoadId, async (context, roadId) => {
  const driveId = await drawDriveId(context);
  if (driveId) await context.account.roads.addRuns([createRun(roadId, driveId)]);
});

const WEIGHTED_OPERATIONS: [number, Operation][] = [
  [5, createDrive],
  [2, deleteDrive],
  [10, createDriveEdit(async ({ random }) => ({ audience: drawItem(random, AUDIENCES) }))],
  [4, createDriveEdit(async ({ random }) => ({ showRouteEnds: drawItem(random, [true, false]) }))],
  [4, createDriveEdit(async ({ step }) => ({ title: `Title ${step}` }))],
  [2, createDriveEdit(async (context) => ({ carId: (await drawCarId(context)) ?? null }))],
  [1, async ({ account }) => Boolean(await addCar(account))],
  [
    1,
    createOperation(drawCarId, ({ account, step }, id) =>
      account.cars.updateCar(id, { model: `Model ${step}` }),
    ),
  ],
  [1, createOperation(drawCarId, ({ account }, id) => account.cars.removeCar(id))],
  [2, createOperation(drawDriveId, ({ account }, id) => addRoad(account, id))],
  [
    1,
    createOperation(drawRoadId, ({ account, step }, id) =>
      account.roads.renameRoad(id, `Road ${step}`),
    ),
  ],
  [2, addRun],
  [1, deleteRoad],
];

/** Each operation appears as often as its weight. */
export const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([weight, operation]) =>
  Array<Operation>(weight).fill(operation),
);
