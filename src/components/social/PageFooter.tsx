import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Pagination } from '../../hooks/social/usePagedQuery';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

interface PageFooterProps {
  pagination: Pagination;
  loadMoreLabel?: string;
}

/** The link to the next page, its progress or its failure. Renders nothing after the last one. */
export function PageFooter({ pagination, loadMoreLabel }: PageFooterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasMore, isLoadingMore, hasLoadMoreFailed, loadMore } = pagination;
  if (!hasMore) return null;

  function renderContent() {
    if (isLoadingMore) {
      return (
        <ActivityIndicator accessibilityLabel={t('social.loadingMore')} color={colors.mutedText} />
      );
    }
    if (hasLoadMoreFailed) {
      return (
        <>
          <AppText variant="caption">{t('social.loadMoreError')}</AppText>
          <TextLink label={t('common.tryAgain')} onPress={loadMore} />
        </>
      );
    }
    return <TextLink label={loadMoreLabel ?? t('social.loadMore')} onPress={loadMore} />;
  }

  return <View style={styles.footer}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
