import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function RoadsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Roads" component={View} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
