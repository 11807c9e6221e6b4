import type { ReactElement } from 'react';

import { RecordScreen } from '../screens/record/RecordScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function RecordStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Record" component={RecordScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
