import { DriveListScreen } from '../screens/drives/DriveListScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SubscriptionScreen } from '../screens/pro/SubscriptionScreen';
import { CompareCarsScreen } from '../screens/garage/CompareCarsScreen';
import { Stack } from './stack';

/**
 * Registered in every stack, so they open inside the current tab and Back returns to the caller.
 */
export const sharedScreens = (
  <Stack.Group>
    <Stack.Screen name="DriveList" component={DriveListScreen} />
    <Stack.Screen name="Insights" component={InsightsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="CompareCars" component={CompareCarsScreen} />
  </Stack.Group>
);
