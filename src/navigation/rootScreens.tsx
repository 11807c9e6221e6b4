import { LocationAccessScreen } from '../screens/record/LocationAccessScreen';
import { RecordingScreen } from '../screens/record/RecordingScreen';
import { Stack } from './stack';

/** Registered in the root stack only, so they cover the tab bar. */
export const rootScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Recording"
      component={RecordingScreen}
      options={{ animation: 'fade', animationDuration: 300, gestureEnabled: false }}
    />
    <Stack.Screen
      name="LocationAccess"
      component={LocationAccessScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
