import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserSummary } from '../../api/socialTypes';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { UnblockSheet } from '../../components/safety/UnblockSheet';
import { RemoteList } from '../../components/social/RemoteList';
import { UserOptionsButton } from '../../components/social/UserOptionsButton';
import { UserRow } from '../../components/social/UserRow';
import { useBlockedUsers } from '../../hooks/social/useSafety';
import { spacing } from '../../theme/tokens';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const [userToUnblock, setUserToUnblock] = useState<UserSummary | null>(null);

  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('safety.blockedUsers.title')} />}>
      <RemoteList
        list={blockedUsers}
        keyExtractor={(user) => user.id}
        ListHeaderComponent={
          <AppText variant="caption" style={styles.explanation}>
            {t('safety.blockedUsers.explanation')}
          </AppText>
        }
        renderItem={({ item: user }) => (
          <UserRow user={user} isLinked={false}>
            <PillButton
              label={t('safety.blockedUsers.unblock')}
              accessibilityLabel={t('safety.blockedUsers.unblockUser', { nickname: user.nickname })}
              variant="secondary"
              size="small"
              onPress={() => setUserToUnblock(user)}
            />
            <UserOptionsButton user={user} isBlocked />
          </UserRow>
        )}
        errorTitle={t('safety.blockedUsers.error')}
        empty={
          <EmptyView
            icon="shield-checkmark-outline"
            title={t('safety.blockedUsers.empty.title')}
            message={t('safety.blockedUsers.empty.message')}
          />
        }
      />
      {userToUnblock && (
        <UnblockSheet user={userToUnblock} onClose={() => setUserToUnblock(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { marginVertical: spacing.sm } });
