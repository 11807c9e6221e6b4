import type { ReactNode } from 'react';

import { useEntitlements } from '../../hooks/useEntitlements';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { RoadsUpsell } from './RoadsUpsell';

/** Replaces a screen with the upsell when Pro expires while it is open. */
export function RoadsGate({ children }: { children: ReactNode }): ReactNode {
  if (useEntitlements().canUseRoads) return children;

  return (
    <Screen header={<NavigationBar />}>
      <RoadsUpsell />
    </Screen>
  );
}
