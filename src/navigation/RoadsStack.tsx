import type { ReactElement } from 'react';

import { RoadsScreen } from '../screens/roads/RoadsScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function RoadsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Roads" component={RoadsScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
