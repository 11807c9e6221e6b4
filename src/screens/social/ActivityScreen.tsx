import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '../../components/common/Divider';
import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RefusedComments } from '../../components/feed/RefusedComments';
import { ActivityRow } from '../../components/social/ActivityRow';
import { FollowRequests } from '../../components/social/FollowRequests';
import { RemoteList } from '../../components/social/RemoteList';
import { useActivity } from '../../hooks/social/useActivity';
import { useRefusedComments } from '../../hooks/social/useComments';
import type { GroupedActivity } from '../../services/social/activityGroups';

function GroupedActivityRow({ activity, startedGroup }: GroupedActivity) {
  const { t } = useTranslation();
  return (
    <>
      {startedGroup ? (
        <SectionHeader
          variant="label"
          title={t(`social.activity.group.${startedGroup}`)}
          style={styles.group}
        />
      ) : (
        <Divider />
      )}
      <ActivityRow activity={activity} />
    </>
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { activity, requests } = useActivity();
  const refusedComments = useRefusedComments();
  const isHeaderEmpty =
    requests.status === 'ready' && requests.items.length === 0 && refusedComments.length === 0;

  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('social.activity.title')} />}>
      <RemoteList
        list={activity}
        keyExtractor={(item) => item.activity.id}
        renderItem={({ item }) => <GroupedActivityRow {...item} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <>
            <RefusedComments comments={refusedComments} />
            <FollowRequests requests={requests} />
          </>
        }
        errorTitle={t('social.activity.error')}
        empty={
          isHeaderEmpty ? (
            <EmptyView
              icon="notifications-outline"
              title={t('social.activity.empty.title')}
              message={t('social.activity.empty.message')}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { marginBottom: 0 } });
