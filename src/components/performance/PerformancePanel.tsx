import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTrack } from '../../hooks/useDrives';
import { useEntitlements } from '../../hooks/useEntitlements';
import type { Drive } from '../../models/drive';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { UpgradePrompt } from '../common/UpgradePrompt';
import { TrackStatus } from '../drive/TrackStatus';
import { ForcePeaks } from './ForcePeaks';
import { ProfileCharts } from './ProfileCharts';

const STATUS_HEIGHT = 160;

function TrackCharts({ drive }: { drive: Drive }) {
  const trackQuery = useTrack(drive.id);

  return trackQuery.data ? (
    <Card isPadded={false}>
      <ProfileCharts drive={drive} track={trackQuery.data} />
      <ForcePeaks track={trackQuery.data} />
    </Card>
  ) : (
    <Card>
      <TrackStatus query={trackQuery} height={STATUS_HEIGHT} />
    </Card>
  );
}

export function PerformancePanel({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUsePerformancePanel } = useEntitlements();

  return (
    <View>
      <SectionHeader title={t('drives.performance.title')} badge={t('common.pro')} />
      {canUsePerformancePanel ? (
        <TrackCharts drive={drive} />
      ) : (
        <UpgradePrompt
          title={t('drives.performance.upgrade.title')}
          message={t('drives.performance.upgrade.message')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
}
