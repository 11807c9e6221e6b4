import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FollowRequest } from '../../api/socialTypes';
import type { PagedList } from '../../hooks/social/usePagedQuery';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { StatusBanner } from '../common/StatusBanner';
import { FollowRequestRow } from './FollowRequestRow';
import { PageFooter } from './PageFooter';

/** Renders nothing while the requests load, and when there are none. */
export function FollowRequests({ requests }: { requests: PagedList<FollowRequest> }): ReactNode {
  const { t } = useTranslation();
  if (requests.status === 'error') {
    return (
      <StatusBanner
        tone="error"
        title={t('social.activity.requestsError')}
        action={{ label: t('common.tryAgain'), onPress: () => void requests.refresh() }}
      />
    );
  }
  if (requests.items.length === 0) return null;

  return (
    <>
      <SectionHeader variant="label" title={t('social.activity.requests')} />
      <RowGroup>
        {requests.items.map((request) => (
          <FollowRequestRow key={request.user.id} request={request} />
        ))}
      </RowGroup>
      <PageFooter pagination={requests} loadMoreLabel={t('social.activity.moreRequests')} />
    </>
  );
}
