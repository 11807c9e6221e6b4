import { Children, isValidElement, type ReactNode } from 'react';

import { FeedStack } from './FeedStack';
import { GarageStack } from './GarageStack';
import { ProfileStack } from './ProfileStack';
import { RecordStack } from './RecordStack';
import { RoadsStack } from './RoadsStack';
import { rootScreens } from './rootScreens';
import type { AppRoutes } from './routes';

/** The compiler keeps this equal to the names that `navigate` accepts, apart from the tab bar's. */
const DECLARED_ROUTES: Record<Exclude<keyof AppRoutes, 'Tabs'>, true> = {
  Record: true,
  Feed: true,
  Roads: true,
  Garage: true,
  Profile: true,
  DriveList: true,
  Insights: true,
  Search: true,
  Activity: true,
  Leaderboard: true,
  UserProfile: true,
  FollowList: true,
  CompareCars: true,
  CompareUserCars: true,
  RoadDetail: true,
  Settings: true,
  BlockedUsers: true,
  Subscription: true,
  Recording: true,
  LocationAccess: true,
  DriveDetail: true,
  DriveMap: true,
  ChangeNickname: true,
  Post: true,
  Comments: true,
  CarForm: true,
  RoadDrivePicker: true,
  NewRoad: true,
  ShareCard: true,
  Paywall: true,
  Export: true,
  Import: true,
};

function listRouteNames(node: ReactNode): string[] {
  return Children.toArray(node).flatMap((child) => {
    if (!isValidElement<{ name?: string; children?: ReactNode }>(child)) return [];
    return child.props.name ?? listRouteNames(child.props.children);
  });
}

test('every route that a button can open has a screen', () => {
  const stacks = [RecordStack(), FeedStack(), RoadsStack(), GarageStack(), ProfileStack()];

  const registeredNames = new Set([rootScreens, ...stacks].flatMap(listRouteNames));

  expect(registeredNames).toEqual(new Set(Object.keys(DECLARED_ROUTES)));
});
