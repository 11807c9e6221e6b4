import type { ReactElement } from 'react';

import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function ProfileStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
