import type { ReactNode } from 'react';

import { DriveLoader } from '../../components/driveDetail/DriveLoader';
import { ShareCardEditor } from '../../components/shareCardEditor/ShareCardEditor';
import type { ScreenProps } from '../../navigation/routes';

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>): ReactNode {
  return (
    <DriveLoader driveId={route.params.driveId}>
      {(drive) => <ShareCardEditor drive={drive} />}
    </DriveLoader>
  );
}
