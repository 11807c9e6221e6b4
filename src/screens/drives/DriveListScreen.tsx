import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorView } from '../../components/common/ErrorView';
import { IconButton } from '../../components/common/IconButton';
import { LoadingRows } from '../../components/common/LoadingRows';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { DriveHistory } from '../../components/driveList/DriveHistory';
import { EmptyHistory } from '../../components/driveList/EmptyHistory';
import { RestoreBanner } from '../../components/driveList/RestoreBanner';
import { useDriveList, useDriveTotals } from '../../hooks/useDrives';
import { useFormatters } from '../../hooks/useFormatters';
import { useSynchronize, useSyncStatus } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function DriveListScreen({ navigation }: ScreenProps<'DriveList'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { data: drives, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useDriveList();
  const totals = useDriveTotals().data;
  const { isRestored, isSyncing } = useSyncStatus();
  const synchronize = useSynchronize();

  // The list reports its end once, but any database change cancels a page that is loading. The
  // request therefore stands until the list has grown.
  const [countAtEnd, setCountAtEnd] = useState<number>();
  const needsNextPage = hasNextPage && countAtEnd === drives?.length && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function renderStatus() {
    if (isError && !isFetching) return <ErrorView onRetry={() => void refetch()} />;
    if (!drives || (!isRestored && isSyncing)) return <LoadingRows style={styles.loading} />;
    if (isRestored) return <EmptyHistory />;
    return (
      <ErrorView
        title={t('drives.list.restoreFailed.title')}
        message={t('drives.list.restoreFailed.message')}
        onRetry={() => void synchronize()}
      />
    );
  }

  const header = (
    <NavigationBar
      title={t('drives.list.title')}
      subtitle={
        totals?.driveCount
          ? t('drives.list.totals', {
              count: totals.driveCount,
              distance: format.distance(totals.distanceM, 0).text,
            })
          : undefined
      }
      trailing={
        <IconButton
          icon="download-outline"
          accessibilityLabel={t('drives.list.import')}
          onPress={() => navigation.navigate('Import')}
        />
      }
      hasDivider
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <RestoreBanner />
      {drives?.length ? (
        <DriveHistory
          drives={drives}
          onSelectDrive={(driveId) => navigation.navigate('DriveDetail', { driveId })}
          onEndReached={() => setCountAtEnd(drives.length)}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>{renderStatus()}</ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  loading: { marginTop: spacing.xl },
});
