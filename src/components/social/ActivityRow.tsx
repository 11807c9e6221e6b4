import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Activity } from '../../api/socialTypes';
import { useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { RouteThumbnail } from '../route/RouteThumbnail';
import { OptionsButton } from './OptionsButton';
import { UserAvatar } from './UserAvatar';
import { UserOptionsButton } from './UserOptionsButton';

/** The avatar opens the profile. The rest opens what the activity is about. */
export function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const relativeTime = useRelativeTime(activity.createdAt, 'short');
  const navigation = useNavigation();
  const openSafetySheet = useOpenSafetySheet();
  const { actor, kind, drive, comment } = activity;
  const { nickname } = actor;
  const openProfile = () => navigation.navigate('UserProfile', { userId: actor.id });

  function openSubject() {
    if (drive) navigation.navigate(comment ? 'Comments' : 'Post', { driveId: drive.id });
    else openProfile();
  }

  return (
    <View style={styles.row}>
      <PressableScale
        accessibilityLabel={t('social.user.open', { nickname })}
        onPress={openProfile}
      >
        <UserAvatar user={actor} size={44} />
      </PressableScale>
      <PressableScale onPress={openSubject} style={styles.subject}>
        <View style={styles.textGroup}>
          <View style={styles.titleLine}>
            <AppText variant="strong" numberOfLines={1} style={styles.nickname}>
              {nickname}
            </AppText>
            <AppText variant="caption" style={styles.time}>
              {relativeTime}
            </AppText>
          </View>
          <AppText
            variant="caption"
            color={comment ? 'secondaryText' : undefined}
            numberOfLines={2}
          >
            {t(`social.activity.kind.${kind}`, { body: comment?.body ?? '' })}
          </AppText>
        </View>
        {drive && <RouteThumbnail polyline={drive.thumbnailPolyline} size={44} />}
      </PressableScale>
      {comment ? (
        <OptionsButton
          accessibilityLabel={t('feed.comments.options', { nickname })}
          onPress={() =>
            openSafetySheet({ targetType: 'comment', targetId: comment.id, user: actor })
          }
        />
      ) : (
        <UserOptionsButton user={actor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  subject: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
    marginLeft: spacing.xs,
  },
  textGroup: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  nickname: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
