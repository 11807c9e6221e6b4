import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorView } from '../../components/common/ErrorView';
import { LoadingRows } from '../../components/common/LoadingRows';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { DriveHistory } from '../../components/driveList/DriveHistory';
import { EmptyHistory } from '../../components/driveList/EmptyHistory';
import { RoadsGate } from '../../components/roads/RoadsGate';
import { useDriveList } from '../../hooks/useDrives';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function RoadDrivePickerScreen({ navigation }: ScreenProps<'RoadDrivePicker'>): ReactNode {
  const { t } = useTranslation();
  const { data: drives, isError, hasNextPage, fetchNextPage, refetch } = useDriveList();

  function renderContent() {
    if (!drives) {
      return isError ? (
        <ErrorView onRetry={() => void refetch()} />
      ) : (
        <LoadingRows style={styles.loading} />
      );
    }
    if (drives.length === 0) return <EmptyHistory />;
    return (
      <DriveHistory
        drives={drives}
        onSelectDrive={(driveId) => navigation.navigate('NewRoad', { driveId, isFromPicker: true })}
        onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  const header = (
    <NavigationBar
      backIcon="close"
      title={t('roads.picker.title')}
      subtitle={t('roads.picker.subtitle')}
      hasDivider
    />
  );

  return (
    <RoadsGate>
      <Screen header={header} isScrollable={!drives?.length}>
        {renderContent()}
      </Screen>
    </RoadsGate>
  );
}

const styles = StyleSheet.create({ loading: { marginTop: spacing.xl } });
