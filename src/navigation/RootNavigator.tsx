import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useHasUnsavedRecording } from '../hooks/record/useHasUnsavedRecording';
import { useSession } from '../hooks/useSession';
import { StorageFailureScreen } from '../screens/app/StorageFailureScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SuspendedScreen } from '../screens/settings/SuspendedScreen';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactNode {
  const { status, me } = useSession();
  const hasUnsavedRecording = useHasUnsavedRecording();
  const isRestoring = status === 'restoring';

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  if (isRestoring) return null;
  if (status === 'failed') return <StorageFailureScreen />;
  if (!me) return <SignInScreen />;
  // Sensors keep running through a suspension, so Stop and Save stay reachable.
  if (me.suspensionReason !== null && !hasUnsavedRecording)
    return <SuspendedScreen reason={me.suspensionReason} />;
  if (!me.onboardingCompleted) return <OnboardingScreen />;
  return <SignedInNavigator />;
}
