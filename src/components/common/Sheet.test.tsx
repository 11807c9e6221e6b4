import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

function ScreenWithSheet(
  props: Pick<ComponentProps<typeof Sheet>, 'hasUnsavedText' | 'isDismissible'>,
) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetProvider>
      <Text>Screen content</Text>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Title" {...props}>
        <Text>Sheet content</Text>
      </Sheet>
    </SheetProvider>
  );
}

async function openSheet(props: ComponentProps<typeof ScreenWithSheet> = {}) {
  render(<ScreenWithSheet {...props} />);
  await screen.findByText('Sheet content');
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('the close button returns to the screen', async () => {
  await openSheet();

  await pressButton('Close');

  expect(await screen.findByText('Screen content')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Sheet content')).not.toBeOnTheScreen());
});

test('a sheet with unsaved text closes only after the user discards it', async () => {
  await openSheet({ hasUnsavedText: true });
  await pressButton('Close');
  await screen.findByText('Discard your changes?');

  await pressButton('Discard');

  expect(await screen.findByText('Screen content')).toBeOnTheScreen();
});

test('a sheet that is not dismissible has no close button', async () => {
  await openSheet({ isDismissible: false });

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test('the Android back button closes the sheet', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  platform.restore();
  const [, handleBack] = addListener.mock.calls[0];

  handleBack({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(await screen.findByText('Screen content')).toBeOnTheScreen();
});
