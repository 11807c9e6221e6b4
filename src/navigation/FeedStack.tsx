import type { ReactElement } from 'react';

import { FeedScreen } from '../screens/feed/FeedScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function FeedStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Feed" component={FeedScreen} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
