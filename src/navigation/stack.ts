import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppRoutes } from './routes';

export const Stack = createNativeStackNavigator<AppRoutes>();

/** Screens draw their own NavigationBar. */
export const STACK_OPTIONS = { headerShown: false } as const;
