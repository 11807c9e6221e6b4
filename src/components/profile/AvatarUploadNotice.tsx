import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShowActionError } from '../../hooks/social/useActionError';
import { useAvatar } from '../../hooks/useAvatar';
import { spacing } from '../../theme/tokens';
import { StatusBanner } from '../common/StatusBanner';

const REFUSAL_KEYS = {
  payload_too_large: 'profile.edit.photoTooLarge',
  unsupported_media_type: 'profile.edit.photoUnsupported',
} as const;

/** Renders nothing unless the server refused the chosen photo. */
export function AvatarUploadNotice(): ReactNode {
  const { t } = useTranslation();
  const { upload, retry } = useAvatar();
  const showActionError = useShowActionError();
  if (upload.status !== 'refused') return null;

  const [, messageKey] =
    Object.entries(REFUSAL_KEYS).find(([code]) => code === upload.errorCode) ?? [];
  return (
    <StatusBanner
      tone="error"
      title={t('profile.edit.photoRefused')}
      message={messageKey && t(messageKey)}
      action={{ label: t('common.tryAgain'), onPress: () => void retry().catch(showActionError) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
