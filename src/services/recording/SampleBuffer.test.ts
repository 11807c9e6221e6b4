import { simulateCruise } from '../../../dev/simulator/scenarios';
import type { SampleBatch } from '../../db/sampleRepository';
import { SampleBuffer } from './SampleBuffer';

const CLOCK = { getTimeMs: () => 0, getTimeZone: () => 'UTC' };
const { fixes } = simulateCruise({ durationS: 300 });

/** Each fix becomes one batch whose commit fails. */
async function createBufferWithFailedCommits() {
  const commitBatches = jest.fn<Promise<void>, [SampleBatch[]]>();
  commitBatches.mockRejectedValue(new Error('database or disk is full'));
  const buffer = new SampleBuffer(CLOCK, commitBatches);
  for (const fix of fixes) {
    buffer.addFixes([fix]);
    await buffer.commit().catch(() => undefined);
  }
  return { buffer, commitBatches };
}

test('the size of a failing commit does not grow with the backlog', async () => {
  const { commitBatches } = await createBufferWithFailedCommits();

  const batchCounts = commitBatches.mock.calls.map(([batches]) => batches.length);
  expect(batchCounts.at(-1)).toBe(batchCounts[150]);
});

test('the first successful commit stores the whole backlog in order', async () => {
  const { buffer, commitBatches } = await createBufferWithFailedCommits();
  commitBatches.mockReset().mockResolvedValue();

  await buffer.commit();

  const storedBatches = commitBatches.mock.calls.flatMap(([batches]) => batches);
  expect(storedBatches.flatMap((batch) => batch.fixes)).toEqual(fixes);
});
