import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { TextLink } from '../common/TextLink';

interface TrackStatusProps {
  query: UseQueryResult;
  height: number;
}

/** Takes the position of a chart while its track is loading or has failed to download. */
export function TrackStatus({ query, height }: TrackStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!query.isError || query.isFetching) {
    return (
      <View accessible role="progressbar" accessibilityLabel={t('drives.track.loading')}>
        <LoadingPlaceholder height={height} radius={radii.thumbnail} />
      </View>
    );
  }

  return (
    <View style={[styles.failure, { minHeight: height }]}>
      <Icon
        name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        size={24}
        color="mutedText"
      />
      <AppText role="alert" variant="caption" color="secondaryText" align="center">
        {t(isOnline ? 'drives.track.failed' : 'drives.track.offline')}
      </AppText>
      <TextLink label={t('common.tryAgain')} onPress={() => void query.refetch()} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
