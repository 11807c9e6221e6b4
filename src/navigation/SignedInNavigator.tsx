import type { ReactNode } from 'react';

import { SafetySheetProvider } from '../components/safety/SafetySheetProvider';
import { useSocialSync } from '../hooks/social/useSocialSync';
import { rootScreens } from './rootScreens';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  useSocialSync();
  return (
    <SafetySheetProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {rootScreens}
        {sharedScreens}
      </Stack.Navigator>
    </SafetySheetProvider>
  );
}
