import type { ReactElement } from 'react';

import { GarageScreen } from '../screens/garage/GarageScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function GarageStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Garage" component={GarageScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
