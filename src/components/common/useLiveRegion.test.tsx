import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useLiveRegion } from './useLiveRegion';

test('announces a text once on iOS, and leaves it to aria-live on Android', () => {
  const { rerender } = renderHook(useLiveRegion, { initialProps: 'Enter the make.' });

  rerender('Enter the make.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
