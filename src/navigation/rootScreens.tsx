import { DriveDetailScreen } from '../screens/drives/DriveDetailScreen';
import { DriveMapScreen } from '../screens/drives/DriveMapScreen';
import { LocationAccessScreen } from '../screens/record/LocationAccessScreen';
import { RecordingScreen } from '../screens/record/RecordingScreen';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { CarFormScreen } from '../screens/garage/CarFormScreen';
import { CommentsScreen } from '../screens/feed/CommentsScreen';
import { PostScreen } from '../screens/feed/PostScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ChangeNicknameScreen } from '../screens/profile/ChangeNicknameScreen';
import { NewRoadScreen } from '../screens/roads/NewRoadScreen';
import { RoadDrivePickerScreen } from '../screens/roads/RoadDrivePickerScreen';
import { ShareCardScreen } from '../screens/shareCard/ShareCardScreen';
import { Stack } from './stack';

/** Registered in the root stack only, so they cover the tab bar. */
export const rootScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Recording"
      component={RecordingScreen}
      options={{ animation: 'fade', animationDuration: 300, gestureEnabled: false }}
    />
    <Stack.Screen
      name="LocationAccess"
      component={LocationAccessScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    {/* A back swipe from anywhere would compete with scrubbing the charts and panning the map. */}
    <Stack.Screen
      name="DriveDetail"
      component={DriveDetailScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen
      name="DriveMap"
      component={DriveMapScreen}
      options={{ animation: 'fade', fullScreenGestureEnabled: false }}
    />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen
      name="CarForm"
      component={CarFormScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="ChangeNickname" component={ChangeNicknameScreen} />
    <Stack.Screen name="Comments" component={CommentsScreen} />
    <Stack.Screen name="Post" component={PostScreen} />
    {/* A back swipe from anywhere would compete with dragging the photo. */}
    <Stack.Screen
      name="ShareCard"
      component={ShareCardScreen}
      options={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen
      name="RoadDrivePicker"
      component={RoadDrivePickerScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    {/* A back swipe would compete with the start handle at the edge of the screen. */}
    <Stack.Screen name="NewRoad" component={NewRoadScreen} options={{ gestureEnabled: false }} />
  </Stack.Group>
);
