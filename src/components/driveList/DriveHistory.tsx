import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useSynchronize } from '../../hooks/useSync';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { SectionHeader } from '../common/SectionHeader';
import { createHistoryItems, type HistoryDrive, type HistoryItem } from './driveListItems';
import { HistoryRow } from './HistoryRow';
import { HistoryUpgradePrompt } from './HistoryUpgradePrompt';

interface DriveHistoryProps {
  drives: HistoryDrive[];
  onSelectDrive: (driveId: string) => void;
  onEndReached: () => void;
}

function renderItem(item: HistoryItem, onSelectDrive: (driveId: string) => void) {
  switch (item.type) {
    case 'month':
      return <SectionHeader variant="label" title={item.title} />;
    case 'upgrade':
      return <HistoryUpgradePrompt />;
    case 'drive':
      return (
        <HistoryRow
          drive={item.drive}
          isFirstInGroup={item.isFirstInGroup}
          isLastInGroup={item.isLastInGroup}
          onPress={() => onSelectDrive(item.drive.id)}
        />
      );
  }
}

export function DriveHistory({
  drives,
  onSelectDrive,
  onEndReached,
}: DriveHistoryProps): ReactNode {
  const { colors } = useTheme();
  const format = useFormatters();
  const synchronize = useSynchronize();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () =>
      createHistoryItems(drives, ({ startedAt, timeZone }) => format.month(startedAt, timeZone)),
    [drives, format],
  );

  async function refreshHistory() {
    setIsRefreshing(true);
    await synchronize();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item, onSelectDrive)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      onEndReached={onEndReached}
      // A drive that arrives at the top must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshHistory()}
          tintColor={colors.mutedText}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
