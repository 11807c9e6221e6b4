import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common/Icon';
import { useDevice } from '../hooks/useDevice';
import { useTheme } from '../theme/ThemeProvider';
import { textVariants } from '../theme/typography';
import { FeedStack } from './FeedStack';
import { GarageStack } from './GarageStack';
import { ProfileStack } from './ProfileStack';
import { RecordStack } from './RecordStack';
import { RoadsStack } from './RoadsStack';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 52;

const TABS = [
  { name: 'RecordTab', label: 'record', icon: 'radio-button-on', component: RecordStack },
  { name: 'FeedTab', label: 'feed', icon: 'people', component: FeedStack },
  { name: 'RoadsTab', label: 'roads', icon: 'map', component: RoadsStack },
  { name: 'GarageTab', label: 'garage', icon: 'car-sport', component: GarageStack },
  { name: 'ProfileTab', label: 'profile', icon: 'person', component: ProfileStack },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => haptics.playFeedback('light') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textVariants.tab,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderTopColor: colors.divider,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, label, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`navigation.${label}`),
            tabBarAccessibilityLabel: t(`navigation.${label}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'text' : 'mutedText'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
