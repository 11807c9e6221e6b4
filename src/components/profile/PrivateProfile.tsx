import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../api/socialTypes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FollowButton } from '../social/FollowButton';
import { UserAvatar } from '../social/UserAvatar';

/** All that a stranger sees of a private profile: nickname, avatar and the follow button. */
export function PrivateProfile({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const messageKey = profile.followStatus === 'none' ? 'none' : 'pending';
  return (
    <View style={styles.container}>
      <UserAvatar user={profile} size={112} />
      <View style={styles.title}>
        <Icon name="lock-closed" size={18} />
        <AppText role="heading" variant="heading" align="center" style={styles.titleText}>
          {t('profile.private.title')}
        </AppText>
      </View>
      <AppText align="center" style={styles.message}>
        {t(`profile.private.${messageKey}`, { nickname: profile.nickname })}
      </AppText>
      <FollowButton user={profile} size="medium" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.huge,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
  titleText: { flexShrink: 1 },
  message: { maxWidth: 290 },
  button: { minWidth: 186, marginTop: spacing.md },
});
