import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { ApiError } from '../../api/apiError';
import { createAccountScope } from './accountScope';
import { computeBackoffMs, createBackgroundTask } from './backgroundTask';

const NETWORK_ERROR = new ApiError('network_error', 'Network Error');

async function createTask() {
  const device = await createFakeDevice();
  device.network.setOnline(true);
  const scope = createAccountScope(device, 'account');
  const work = jest.fn(async () => undefined);
  jest.useFakeTimers();
  return { device, scope, work, requestRun: createBackgroundTask(scope, work) };
}

afterEach(() => jest.useRealTimers());

it('merges requests that arrive before a run starts', async () => {
  const { work, requestRun } = await createTask();

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(work).toHaveBeenCalledTimes(1);
});

it('does not run offline', async () => {
  const { device, work, requestRun } = await createTask();
  device.network.setOnline(false);

  await requestRun();

  expect(work).not.toHaveBeenCalled();
});

it('retries by itself until the work succeeds', async () => {
  const { work, requestRun } = await createTask();
  work.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);

  await requestRun();
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(3);
});

it('cancels its retry when the scope is disposed', async () => {
  const { scope, work, requestRun } = await createTask();
  work.mockRejectedValue(NETWORK_ERROR);
  await requestRun();

  await scope.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [1, 2_000],
  [3, 8_000],
  [2_000, 300_000],
])('waits after failure %i for at most %i ms, less jitter', (failureCount, expectedMs) => {
  const backoffMs = computeBackoffMs(failureCount);

  expect(backoffMs).toBeLessThanOrEqual(expectedMs);
  expect(backoffMs).toBeGreaterThanOrEqual(expectedMs * 0.75);
});
