import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardEntry } from '../../api/socialTypes';
import { useFormatSharedDistance } from '../../hooks/social/useSharedDistance';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAccountServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';
import { ScoreRing } from '../drive/ScoreRing';
import { UserAvatar } from '../social/UserAvatar';
import { UserOptionsButton } from '../social/UserOptionsButton';
import { useDescribeEntry } from './useDescribeEntry';

const SCORE_RING_SIZE = 38;
const OPTIONS_COLUMN_WIDTH = 32;

export function RankHeaderRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.header}>
      <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.textGroup}>
        {t('social.leaderboard.driver')}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        {t('social.leaderboard.distance')}
      </AppText>
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.2} style={styles.score}>
        {t('social.leaderboard.average')}
      </AppText>
    </View>
  );
}

export function RankRow({ entry }: { entry: LeaderboardEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatDistance = useFormatSharedDistance();
  const describeEntry = useDescribeEntry();
  const isNarrow = useIsNarrowScreen();
  const { user, rank, totals } = entry;
  const isViewer = user.id === useAccountServices().accountId;
  const hasDrives = totals.driveCount > 0;

  return (
    <View style={[styles.row, isViewer && styles.viewerRow]}>
      <PressableScale
        accessibilityLabel={describeEntry(entry)}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.entry}
      >
        <Numeral
          value={hasDrives ? rank : '–'}
          size={17}
          color={isViewer ? 'accentText' : 'mutedText'}
          style={styles.rank}
        />
        {!isNarrow && <UserAvatar user={user} />}
        <View style={styles.textGroup}>
          <View style={styles.nameLine}>
            <AppText variant="strong" numberOfLines={1} style={styles.nickname}>
              {user.nickname}
            </AppText>
            {isViewer && <Badge label={t('social.user.you')} />}
          </View>
          <AppText variant="caption" numberOfLines={1}>
            {hasDrives
              ? t('social.leaderboard.driveCount', { count: totals.driveCount })
              : t('social.leaderboard.noDrives')}
          </AppText>
        </View>
        {hasDrives && <Numeral {...formatDistance(totals.distanceKm)} size={17} />}
        {totals.avgScore !== null && <ScoreRing score={totals.avgScore} size={SCORE_RING_SIZE} />}
      </PressableScale>
      {!isViewer && <UserOptionsButton user={user} isVertical style={styles.options} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: OPTIONS_COLUMN_WIDTH,
  },
  score: { width: SCORE_RING_SIZE },
  row: { justifyContent: 'center', paddingLeft: 10, paddingRight: OPTIONS_COLUMN_WIDTH },
  viewerRow: { backgroundColor: colors.selectedSurface },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 22, textAlign: 'center' },
  textGroup: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nickname: { flexShrink: 1 },
  options: { position: 'absolute', right: 6 },
}));
