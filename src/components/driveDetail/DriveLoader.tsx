import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDrive, useMoments } from '../../hooks/useDrives';
import type { Drive, Moment } from '../../models/drive';
import { radii, spacing } from '../../theme/tokens';
import { EmptyView } from '../common/EmptyView';
import { ErrorView } from '../common/ErrorView';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { LockedDrive } from './LockedDrive';

interface DriveLoaderProps {
  driveId: string;
  children: (drive: Drive, moments: Moment[]) => ReactNode;
}

/** Renders `children` for a viewable drive, or else a whole screen: loading, failed, deleted or locked. */
export function DriveLoader({ driveId, children }: DriveLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driveQuery = useDrive(driveId);
  const momentsQuery = useMoments(driveId);
  const drive = driveQuery.data;

  if (drive?.isLocked) return <LockedDrive drive={drive} />;
  if (drive && momentsQuery.data) return children(drive, momentsQuery.data);

  function renderStatus() {
    if (drive === null) {
      return (
        <EmptyView
          icon="trash-outline"
          title={t('drives.detail.missing.title')}
          message={t('drives.detail.missing.message')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    if (driveQuery.isError || momentsQuery.isError) {
      return (
        <ErrorView
          onRetry={() => void Promise.all([driveQuery.refetch(), momentsQuery.refetch()])}
        />
      );
    }
    return (
      <View
        accessible
        role="progressbar"
        accessibilityLabel={t('common.loading')}
        style={styles.placeholders}
      >
        <LoadingPlaceholder height={270} radius={radii.card} />
        <LoadingPlaceholder width="60%" height={22} />
        <LoadingPlaceholder width="40%" height={52} />
        <LoadingPlaceholder height={140} radius={radii.card} />
      </View>
    );
  }

  return <Screen header={<NavigationBar />}>{renderStatus()}</Screen>;
}

const styles = StyleSheet.create({ placeholders: { gap: spacing.lg } });
