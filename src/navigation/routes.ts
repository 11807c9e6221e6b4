import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  RecordTab: NavigatorScreenParams<{ Record: undefined }> | undefined;
  FeedTab: undefined;
  RoadsTab: NavigatorScreenParams<Pick<AppRoutes, 'RoadDetail'>> | undefined;
  GarageTab: undefined;
  ProfileTab: undefined;
};

/** Every stack shares this list, so `navigate` is typed the same way from any screen. */
export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // The first screen of each tab.
  Record: undefined;
  Feed: undefined;
  Roads: undefined;
  Garage: undefined;
  Profile: undefined;

  // sharedScreens.tsx
  DriveList: undefined;
  Insights: undefined;
  Search: undefined;
  Activity: undefined;
  Leaderboard: undefined;
  UserProfile: { userId: string };
  FollowList: { userId: string; relation: 'followers' | 'following' };
  CompareCars: undefined;
  CompareUserCars: { userId: string };
  RoadDetail: { roadId: string };
  Settings: undefined;
  BlockedUsers: undefined;
  Subscription: undefined;

  // rootScreens.tsx
  Recording: undefined;
  LocationAccess: undefined;
  DriveDetail: { driveId: string; isNew?: boolean };
  DriveMap: { driveId: string };
  ChangeNickname: undefined;
  Post: { driveId: string };
  Comments: { driveId: string; isComposing?: boolean };
  CarForm: { carId: string } | undefined;
  RoadDrivePicker: undefined;
  NewRoad: { driveId: string; isFromPicker?: boolean };
  ShareCard: { driveId: string };
  Paywall: undefined;
  Export: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}
