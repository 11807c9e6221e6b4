import type { ReactNode } from 'react';

import { DriveLoader } from '../../components/driveDetail/DriveLoader';
import { NewRoad } from '../../components/roads/NewRoad';
import { RoadsGate } from '../../components/roads/RoadsGate';
import type { ScreenProps } from '../../navigation/routes';

export function NewRoadScreen({ route, navigation }: ScreenProps<'NewRoad'>): ReactNode {
  const { driveId, isFromPicker = false } = route.params;

  /** Back from the new road leads to where the user began: the Roads tab or the drive. */
  function openRoad(roadId: string) {
    if (isFromPicker) {
      const params = { screen: 'RoadDetail', params: { roadId }, initial: false } as const;
      navigation.navigate('Tabs', { screen: 'RoadsTab', params }, { pop: true });
    } else {
      navigation.replace('RoadDetail', { roadId });
    }
  }

  return (
    <RoadsGate>
      <DriveLoader driveId={driveId}>
        {(drive) => (
          <NewRoad drive={drive} backIcon={isFromPicker ? 'back' : 'close'} onSaved={openRoad} />
        )}
      </DriveLoader>
    </RoadsGate>
  );
}
