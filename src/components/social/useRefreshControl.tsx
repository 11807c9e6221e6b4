import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { RemoteState } from '../../hooks/social/useRemoteQuery';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import { useTheme } from '../../theme/ThemeProvider';

/** A hook, because Android's scroll view clones this element and needs a bare RefreshControl. */
export function useRefreshControl({
  isRefreshing,
  refresh,
}: RemoteState): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showSnackbar = useShowSnackbar();

  async function handleRefresh() {
    if (await refresh()) return;
    showSnackbar({ icon: 'cloud-offline-outline', message: t('social.refreshError') });
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.mutedText}
      colors={[colors.route]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
