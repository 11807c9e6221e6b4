import type { ReactNode } from 'react';

import { DriveLoader } from '../../components/driveDetail/DriveLoader';
import { FullDriveMap } from '../../components/driveDetail/FullDriveMap';
import type { ScreenProps } from '../../navigation/routes';

export function DriveMapScreen({ route }: ScreenProps<'DriveMap'>): ReactNode {
  return (
    <DriveLoader driveId={route.params.driveId}>
      {(drive, moments) => <FullDriveMap drive={drive} moments={moments} />}
    </DriveLoader>
  );
}
