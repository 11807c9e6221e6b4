import { DriveListScreen } from '../screens/drives/DriveListScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SubscriptionScreen } from '../screens/pro/SubscriptionScreen';
import { CompareCarsScreen } from '../screens/garage/CompareCarsScreen';
import { BlockedUsersScreen } from '../screens/profile/BlockedUsersScreen';
import { CompareUserCarsScreen } from '../screens/profile/CompareUserCarsScreen';
import { FollowListScreen } from '../screens/profile/FollowListScreen';
import { UserProfileScreen } from '../screens/profile/UserProfileScreen';
import { ActivityScreen } from '../screens/social/ActivityScreen';
import { LeaderboardScreen } from '../screens/social/LeaderboardScreen';
import { SearchScreen } from '../screens/social/SearchScreen';
import { RoadDetailScreen } from '../screens/roads/RoadDetailScreen';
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
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="CompareUserCars" component={CompareUserCarsScreen} />
    <Stack.Screen name="FollowList" component={FollowListScreen} />
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="RoadDetail" component={RoadDetailScreen} />
  </Stack.Group>
);
