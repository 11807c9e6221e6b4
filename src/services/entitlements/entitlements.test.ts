import { canAddCar, getCarSelection, getEntitlements, isDriveLocked } from './entitlements';

const EXPIRY = '2026-06-01T00:00:00Z';
const SUBSCRIPTION = { tier: 'pro', proExpiresAt: EXPIRY } as const;
const PRO = getEntitlements(SUBSCRIPTION, Date.parse(EXPIRY) - 1);
const FREE = getEntitlements({ tier: 'free', proExpiresAt: null }, 0);

function createCar(id: string, lastDrivenAt: string | null, archivedAt: string | null = null) {
  return { id, archivedAt, statistics: { lastDrivenAt } };
}

const CARS = [
  createCar('older', '2026-01-01T00:00:00.000Z'),
  createCar('latest', '2026-03-01T00:00:00.000Z'),
  createCar('undriven', null),
  createCar('archived', '2026-04-01T00:00:00.000Z', '2026-05-01T00:00:00.000Z'),
];

it('opens every gate for Pro and none for a free account', () => {
  const listGates = (entitlements: object) =>
    Object.values(entitlements).filter((value) => typeof value === 'boolean');

  expect(listGates(PRO)).not.toContain(false);
  expect(listGates(FREE)).not.toContain(true);
});

it('ends Pro at the expiry time although the cached tier still says pro', () => {
  expect(getEntitlements(SUBSCRIPTION, Date.parse(EXPIRY))).toBe(FREE);
});

it('locks the 16th newest drive of a free account', () => {
  expect([14, 15].map((index) => isDriveLocked(FREE, index))).toEqual([false, true]);
});

it('locks no drive for Pro', () => {
  expect(isDriveLocked(PRO, 5000)).toBe(false);
});

it('allows a second car only for Pro', () => {
  expect([FREE, PRO].map((tier) => canAddCar(tier, [CARS[0]]))).toEqual([false, true]);
});

it('does not count an archived car towards the limit', () => {
  expect(canAddCar(FREE, [CARS[3]])).toBe(true);
});

it('offers Pro every unarchived car and preselects the last driven', () => {
  expect(getCarSelection(PRO, CARS, 'older')).toEqual({
    selectableCarIds: ['older', 'latest', 'undriven'],
    defaultCarId: 'latest',
  });
});

it.each([
  ['the chosen car', 'older', 'older'],
  ['the last driven car when none is chosen', null, 'latest'],
  ['the last driven car when the chosen one is archived', 'archived', 'latest'],
])('after a downgrade offers only %s', (_name, activeCarId, expectedId) => {
  expect(getCarSelection(FREE, CARS, activeCarId)).toEqual({
    selectableCarIds: [expectedId],
    defaultCarId: expectedId,
  });
});
