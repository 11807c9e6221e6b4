import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Road } from '../../models/road';
import type { RoadWithRuns } from '../../services/roads/roadQueries';
import { spacing } from '../../theme/tokens';
import { UpgradePrompt } from '../common/UpgradePrompt';
import { DeleteRoadSheet } from './DeleteRoadSheet';
import { LockedRoadCard } from './LockedRoadCard';
import { RoadCard } from './RoadCard';

interface RoadListProps {
  roads: RoadWithRuns[];
  isLocked: boolean;
}

export function RoadList({ roads, isLocked }: RoadListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [roadToDelete, setRoadToDelete] = useState<Road | null>(null);
  const openPaywall = () => navigation.navigate('Paywall');

  function renderRoad({ item: road }: { item: RoadWithRuns }) {
    return (
      <View style={styles.item}>
        {isLocked ? (
          <LockedRoadCard
            road={road}
            onPress={openPaywall}
            onDelete={() => setRoadToDelete(road)}
          />
        ) : (
          <RoadCard
            road={road}
            onPress={() => navigation.navigate('RoadDetail', { roadId: road.id })}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={roads}
        renderItem={renderRoad}
        keyExtractor={({ id }) => id}
        // A new road at the top must come into view, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          isLocked ? (
            <UpgradePrompt
              title={t('roads.locked.title')}
              message={t('roads.locked.message')}
              onPress={openPaywall}
              style={styles.prompt}
            />
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {roadToDelete && (
        <DeleteRoadSheet road={roadToDelete} onClose={() => setRoadToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  prompt: { marginBottom: spacing.md },
  item: { paddingBottom: spacing.md },
});
