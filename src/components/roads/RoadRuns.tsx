import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePendingDriveCount } from '../../hooks/roads/useRoads';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RoadWithRuns } from '../../services/roads/roadQueries';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InlineMessage } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { RunRow } from './RunRow';

const INITIAL_RANK_LIMIT = 10;
const RANK_LIMIT_STEP = 40;

/** The top of the ranking, and the latest run whatever its rank. */
export function RoadRuns({ road }: { road: RoadWithRuns }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pendingDriveCount = usePendingDriveCount(road.id);
  const [rankLimit, setRankLimit] = useState(INITIAL_RANK_LIMIT);
  const visibleRuns = road.runs.filter(({ rank, isLatest }) => rank <= rankLimit || isLatest);

  return (
    <View>
      <SectionHeader title={t('roads.runs.title')} caption={t('roads.runs.caption')} />
      {visibleRuns.length === 0 ? (
        <Card>
          <AppText align="center">{t('roads.runs.empty')}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {visibleRuns.map((run) => (
            <RunRow
              key={`${run.driveId}:${run.lapIndex}`}
              run={run}
              onPress={() => navigation.navigate('DriveDetail', { driveId: run.driveId })}
            />
          ))}
        </RowGroup>
      )}
      {visibleRuns.length < road.runs.length && (
        <PillButton
          label={t('roads.runs.showMore')}
          variant="ghost"
          size="medium"
          onPress={() => setRankLimit(rankLimit + RANK_LIMIT_STEP)}
        />
      )}
      {pendingDriveCount > 0 && (
        <InlineMessage
          icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
          text={t(`roads.runs.${isOnline ? 'checking' : 'waiting'}`, { count: pendingDriveCount })}
          style={styles.status}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.md } });
