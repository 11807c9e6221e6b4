import { fireEvent, screen } from '@testing-library/react-native';

import type { DriveSummary } from '../../analysis/types';
import { addDrive } from '../../../dev/testing/factories';
import { startPhone } from '../../../dev/testing/testPhone';
import { renderApp } from '../../../dev/testing/renderApp';

const WEEK_MS = 7 * 24 * 3600 * 1000;

type WeeklyDrive = Partial<DriveSummary> & { weeksAgo: number };

async function openInsights(...drives: WeeklyDrive[]) {
  const phone = await startPhone();
  const timeMs = phone.device.clock.getTimeMs();
  phone.device.clock.setTimeMs(timeMs);
  for (const { weeksAgo, ...summary } of drives) {
    const startedAt = new Date(timeMs - weeksAgo * WEEK_MS).toISOString();
    await addDrive(phone.account, { summary: { startedAt, movingTimeS: 3600, ...summary } });
  }
  await phone.account.sync.synchronize();
  renderApp(phone, 'Insights');
}

test('too few drives show how many more are needed', async () => {
  await openInsights({ weeksAgo: 0 });

  expect(await screen.findByText(/Record 2 more scored drives/)).toBeOnTheScreen();
});

test('a falling rate is described in one sentence', async () => {
  await openInsights(
    { weeksAgo: 8, brakePointsLost: 10 },
    { weeksAgo: 1, brakePointsLost: 6 },
    { weeksAgo: 0, brakePointsLost: 6 },
  );

  expect(await screen.findByText(/Your braking is smoother: it costs 40% fewer/)).toBeOnTheScreen();
});

test('categories without motion samples are not measured', async () => {
  const brakingOnly = {
    weeksAgo: 0,
    throttlePointsLost: null,
    cornerPointsLost: null,
    motionCoverage: 0,
  };

  await openInsights(brakingOnly, brakingOnly, brakingOnly);

  expect(await screen.findAllByText(/^Not measured/)).toHaveLength(2);
});

test('selecting an earlier week shows its distance', async () => {
  await openInsights({ weeksAgo: 1, distanceM: 72_400 });
  const scrubber = await screen.findByLabelText('Week');

  fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(scrubber).toHaveAccessibilityValue({ text: /72.4\skm, 1 drive$/ });
});
