import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { UserSummary } from '../../api/socialTypes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { UserAvatar } from './UserAvatar';

interface UserRowProps {
  user: UserSummary;
  subtitle?: string;
  subtitleIcon?: IconName;
  avatarSize?: number;
  /** False for a user whose profile cannot be opened. */
  isLinked?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An avatar and nickname that open the user's profile. */
export function UserRow({
  user,
  subtitle,
  subtitleIcon,
  avatarSize = 44,
  isLinked = true,
  children,
  style,
}: UserRowProps): ReactNode {
  const navigation = useNavigation();
  const identity = (
    <>
      <UserAvatar user={user} size={avatarSize} />
      <View style={styles.textGroup}>
        <AppText variant="strong" numberOfLines={1}>
          {user.nickname}
        </AppText>
        {subtitle ? (
          <View style={styles.subtitle}>
            {subtitleIcon && <Icon name={subtitleIcon} size={12} color="mutedText" />}
            <AppText variant="caption" numberOfLines={1} style={styles.subtitleText}>
              {subtitle}
            </AppText>
          </View>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {isLinked ? (
        <PressableScale
          accessibilityLabel={subtitle ? `${user.nickname}, ${subtitle}` : user.nickname}
          onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
          style={styles.identity}
        >
          {identity}
        </PressableScale>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  textGroup: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitleText: { flexShrink: 1 },
});
