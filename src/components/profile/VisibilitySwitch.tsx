import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicExposure } from '../../api/socialTypes';
import { useShowActionError } from '../../hooks/social/useActionError';
import { useLoadPublicExposure } from '../../hooks/social/useUsers';
import { useMe, useUpdateProfile } from '../../hooks/useMe';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Icon } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';

function ExposureList({ exposure }: { exposure: PublicExposure }) {
  const { t } = useTranslation();
  const lines = [
    { key: 'everyoneDrives', icon: 'globe-outline', count: exposure.everyoneDriveCount },
    { key: 'followersDrives', icon: 'people-outline', count: exposure.followersDriveCount },
    { key: 'requests', icon: 'person-add-outline', count: exposure.pendingRequestCount },
  ] as const;

  return lines
    .filter(({ count }) => count > 0)
    .map(({ key, icon, count }) => (
      <View key={key} style={styles.line}>
        <Icon name={icon} color="accentText" />
        <AppText color="text" style={styles.lineText}>
          {t(`profile.visibility.confirmation.${key}`, { count })}
        </AppText>
      </View>
    ));
}

/** Going private applies at once. Going public first shows what it would expose. */
export function VisibilitySwitch(): ReactNode {
  const { t } = useTranslation();
  const { isPublic } = useMe();
  const exposure = useLoadPublicExposure();
  const updateProfile = useUpdateProfile();
  const errorMessage = useRequestErrorMessage(updateProfile.error);
  const showActionError = useShowActionError();
  const isGoingPublic = exposure.isPending || exposure.isSuccess;

  function handleChange(value: boolean) {
    updateProfile.reset();
    if (value) exposure.mutate(undefined, { onError: showActionError });
    else updateProfile.mutate({ isPublic: false }, { onError: showActionError });
  }

  return (
    <>
      <SwitchRow
        icon={isPublic ? 'globe-outline' : 'lock-closed-outline'}
        label={t('profile.visibility.label')}
        description={t(isPublic ? 'profile.visibility.on' : 'profile.visibility.off')}
        value={isGoingPublic || (isPublic && !updateProfile.isPending)}
        isDisabled={isGoingPublic || updateProfile.isPending}
        onChange={handleChange}
      />
      {exposure.data && (
        <ConfirmSheet
          isOpen
          icon="globe-outline"
          isDestructive={false}
          title={t('profile.visibility.confirmation.title')}
          message={t('profile.visibility.confirmation.followers')}
          confirmLabel={t('profile.visibility.confirmation.confirm')}
          cancelLabel={t('profile.visibility.confirmation.cancel')}
          isLoading={updateProfile.isPending}
          error={errorMessage}
          onClose={exposure.reset}
          onConfirm={() => updateProfile.mutate({ isPublic: true }, { onSuccess: exposure.reset })}
        >
          <ExposureList exposure={exposure.data} />
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  lineText: { flex: 1 },
});
