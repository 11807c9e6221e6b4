import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDriveEditor } from '../../hooks/useDriveEditor';
import type { Drive } from '../../models/drive';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';

export function SharingSection({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useDriveEditor(drive.id);
  const hasPost = drive.revision > 0 && drive.audience !== 'private' && !drive.isHiddenByModerator;

  return (
    <View>
      <SectionHeader title={t('drives.detail.sharing')} />
      <RowGroup>
        <SwitchRow
          icon="flag-outline"
          label={t('drives.detail.showRouteEnds')}
          description={t(
            drive.showRouteEnds ? 'drives.detail.routeEndsShown' : 'drives.detail.routeEndsHidden',
          )}
          value={drive.showRouteEnds}
          onChange={(showRouteEnds) => saveChanges({ showRouteEnds })}
        />
        {hasPost && (
          <MenuRow
            icon="chatbubble-outline"
            label={t('drives.detail.viewPost')}
            onPress={() => navigation.navigate('Post', { driveId: drive.id })}
          />
        )}
      </RowGroup>
    </View>
  );
}
