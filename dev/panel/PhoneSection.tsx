import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { FakeDevice } from '../fakes/assembleFakeDevice';
import type { FakeLocationState } from '../fakes/FakeLocationService';
import { PanelChoice } from './PanelChoice';
import { panelStyles } from './panelStyles';

const ON_OFF = { On: true, Off: false };
const PERMISSIONS = {
  'Not asked': 'undetermined',
  Precise: 'precise',
  Approximate: 'approximate',
  Denied: 'denied',
} as const;

export function PhoneSection({ device }: { device: FakeDevice }): ReactNode {
  const { location, network, lifecycle } = device;
  const locationState = useSyncExternalStore(location.state.subscribe, location.state.getValue);
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [isDiskFull, setIsDiskFull] = useState(device.disk.isFull);

  /** On a phone these change in the system's settings, so the app leaves and returns. */
  function changeSystemSettings(changes: Partial<FakeLocationState>): void {
    lifecycle.setForeground(false);
    location.updateState(changes);
    lifecycle.setForeground(true);
  }

  return (
    <View style={panelStyles.section}>
      <Text style={panelStyles.heading}>Phone</Text>
      <PanelChoice
        label="Permission"
        options={PERMISSIONS}
        value={locationState.permission}
        onChange={(permission) => changeSystemSettings({ permission })}
      />
      <PanelChoice
        label="Location services"
        options={ON_OFF}
        value={locationState.areServicesEnabled}
        onChange={(areServicesEnabled) => changeSystemSettings({ areServicesEnabled })}
      />
      <PanelChoice
        label="GPS signal"
        options={ON_OFF}
        value={locationState.hasSignal}
        onChange={(hasSignal) => location.updateState({ hasSignal })}
      />
      <PanelChoice
        label="Network"
        options={ON_OFF}
        value={isOnline}
        onChange={(isNowOnline) => network.setOnline(isNowOnline)}
      />
      <PanelChoice
        label="Storage"
        options={{ Free: false, Full: true }}
        value={isDiskFull}
        onChange={(isFull) => {
          Object.assign(device.disk, { isFull });
          setIsDiskFull(isFull);
        }}
      />
      <Text style={panelStyles.hint}>Reloading the page kills and relaunches the app.</Text>
    </View>
  );
}
