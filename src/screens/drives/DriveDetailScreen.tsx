import { type ReactNode, useEffect } from 'react';

import { DriveDetail } from '../../components/driveDetail/DriveDetail';
import { DriveLoader } from '../../components/driveDetail/DriveLoader';
import { useDevice } from '../../hooks/useDevice';
import type { ScreenProps } from '../../navigation/routes';

export function DriveDetailScreen({ route }: ScreenProps<'DriveDetail'>): ReactNode {
  const { driveId, isNew = false } = route.params;
  const { haptics } = useDevice();

  useEffect(() => {
    if (isNew) haptics.playFeedback('success');
  }, [isNew, haptics]);

  return (
    <DriveLoader driveId={driveId}>
      {(drive, moments) => <DriveDetail drive={drive} moments={moments} isScoreAnimated={isNew} />}
    </DriveLoader>
  );
}
