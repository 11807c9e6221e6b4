import { screen } from '@testing-library/react-native';

import { startPhone } from '../../../dev/testing/testPhone';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('recovers from a failed render on "Try again"', async () => {
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const phone = await startPhone();
  const getTimeZone = jest.spyOn(phone.device.clock, 'getTimeZone').mockImplementation(() => {
    throw new Error('No time zone');
  });
  renderApp(phone);
  await screen.findByText('Something went wrong');
  getTimeZone.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText(/Start while parked/)).toBeOnTheScreen();
});
