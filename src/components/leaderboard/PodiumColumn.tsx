import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardEntry } from '../../api/socialTypes';
import { useFormatSharedDistance } from '../../hooks/social/useSharedDistance';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAccountServices } from '../../hooks/useServices';
import { applyOpacity, medalColors } from '../../theme/colors';
import { getScoreColor } from '../../theme/scoreBands';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';
import { UserAvatar } from '../social/UserAvatar';
import { UserOptionsButton } from '../social/UserOptionsButton';
import { StaggeredEntrance } from './StaggeredEntrance';
import { useDescribeEntry } from './useDescribeEntry';

const SIZES = [
  { pillarHeight: 112, avatarSize: 62, numeralSize: 24, nameVariant: 'strong' },
  { pillarHeight: 88, avatarSize: 50, numeralSize: 20, nameVariant: 'strongCaption' },
  { pillarHeight: 70, avatarSize: 50, numeralSize: 20, nameVariant: 'strongCaption' },
] as const;

interface PodiumColumnProps {
  entry: LeaderboardEntry;
  /** 0 for the leader. */
  index: number;
}

export function PodiumColumn({ entry, index }: PodiumColumnProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const navigation = useNavigation();
  const formatDistance = useFormatSharedDistance();
  const isNarrow = useIsNarrowScreen();
  const describeEntry = useDescribeEntry();
  const { user, rank, totals } = entry;
  const isViewer = user.id === useAccountServices().accountId;
  const { pillarHeight, avatarSize, numeralSize, nameVariant } = SIZES[index];
  const medalColor = medalColors[index];
  const isDark = scheme === 'dark';

  return (
    <StaggeredEntrance index={index}>
      <PressableScale
        accessibilityLabel={describeEntry(entry)}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.column}
      >
        <View style={[styles.ring, { borderColor: medalColor }]}>
          <UserAvatar user={user} size={avatarSize} />
          {isViewer && <Badge label={t('social.user.you')} style={styles.badge} />}
        </View>
        <AppText
          variant={nameVariant}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {user.nickname}
        </AppText>
        <Numeral {...formatDistance(totals.distanceKm)} size={isNarrow ? 15 : numeralSize} />
        <View style={[styles.pillar, { height: pillarHeight }]}>
          <LinearGradient
            colors={[applyOpacity(medalColor, isDark ? 0.2 : 0.4), applyOpacity(medalColor, 0.04)]}
            style={[styles.fill, { borderTopColor: medalColor }]}
          />
          <Numeral
            value={rank}
            size={28}
            allowFontScaling={false}
            style={{ color: isDark ? medalColor : colors.text }}
          />
          {totals.avgScore !== null && (
            <View style={styles.average}>
              <AppText variant="label" color="secondaryText" allowFontScaling={false}>
                {t('social.leaderboard.average')}
              </AppText>
              <Numeral
                value={totals.avgScore}
                size={13}
                color={getScoreColor(totals.avgScore)}
                allowFontScaling={false}
              />
            </View>
          )}
        </View>
      </PressableScale>
      {!isViewer && (
        <UserOptionsButton
          user={user}
          isVertical
          style={[styles.options, { bottom: pillarHeight - 47 }]}
        />
      )}
    </StaggeredEntrance>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  ring: { alignItems: 'center', padding: 3, borderWidth: 1.5, borderRadius: radii.pill },
  badge: { position: 'absolute', bottom: -6 },
  name: { maxWidth: '100%', marginTop: spacing.sm },
  pillar: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 2,
    borderTopLeftRadius: radii.thumbnail,
    borderTopRightRadius: radii.thumbnail,
  },
  average: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  options: { position: 'absolute', right: spacing.sm },
});
