import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FollowRelation } from '../../api/socialTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';

export const PROFILE_AVATAR_SIZE = 76;

interface ProfileHeaderProps {
  userId: string;
  avatar: ReactNode;
  /** A count is undefined while it is unknown. */
  driveCount: number | undefined;
  followerCount: number | undefined;
  followingCount: number | undefined;
  onDrivesPress?: () => void;
}

function Count({ label, count, onPress }: { label: string; count?: number; onPress?: () => void }) {
  const format = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      accessible
      accessibilityLabel={count === undefined ? label : `${label}, ${format.number(count)}`}
      onPress={onPress}
      style={styles.count}
    >
      <Numeral value={count === undefined ? '–' : format.number(count)} size={isNarrow ? 17 : 20} />
      <AppText variant={isNarrow ? 'footnote' : 'label'} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Container>
  );
}

export function ProfileHeader({
  userId,
  avatar,
  onDrivesPress,
  ...counts
}: ProfileHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openList = (relation: FollowRelation) =>
    navigation.navigate('FollowList', { userId, relation });

  return (
    <View style={styles.header}>
      {avatar}
      <View style={styles.counts}>
        <Count
          label={t('profile.counts.drives')}
          count={counts.driveCount}
          onPress={onDrivesPress}
        />
        <Count
          label={t('profile.counts.followers')}
          count={counts.followerCount}
          onPress={() => openList('followers')}
        />
        <Count
          label={t('profile.counts.following')}
          count={counts.followingCount}
          onPress={() => openList('following')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  counts: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
