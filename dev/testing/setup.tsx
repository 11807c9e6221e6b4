import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

import '../../src/i18n';

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

// A sheet's position and scrolling need native layout. Its modal state and portal stay real.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheet', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
}));
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheetScrollable', () => ({
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

const consoleMessages: string[] = [];

beforeEach(() => {
  // The services are real and update React whenever SQLite or HTTP answers, so tests wait for the
  // screen to change, as a user does, and React schedules updates as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...parts: unknown[]) => {
      consoleMessages.push(format(...parts));
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test wrote to the console:\n${messages.join('\n')}`);
  }
});
