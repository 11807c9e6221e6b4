import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCarPhotoUpload } from '../../hooks/garage/useGarage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRetryUpload, useSyncStatus } from '../../hooks/useSync';
import type { Car } from '../../models/car';
import { spacing } from '../../theme/tokens';
import { InlineMessage } from '../common/InlineMessage';
import { StatusBanner } from '../common/StatusBanner';

interface CarUploadNoticeProps {
  car: Pick<Car, 'id' | 'upload'>;
  onChangePhoto(): void;
}

function getPhotoProblemKey(errorCode: string | null) {
  if (errorCode === 'payload_too_large' || errorCode === 'unexpected_response') {
    return 'photoTooLarge';
  }
  return errorCode === 'unsupported_media_type' ? 'photoUnsupported' : 'photoRefused';
}

/** Shows refusals, and pending uploads only while they are delayed, so a save does not flicker. */
export function CarUploadNotice({ car, onChangePhoto }: CarUploadNoticeProps): ReactNode {
  const { t } = useTranslation();
  const photoUpload = useCarPhotoUpload(car.id);
  const retryUpload = useRetryUpload();
  const isOnline = useIsOnline();
  const { hasFailed } = useSyncStatus();

  if (car.upload.status === 'refused') {
    const isOverLimit = car.upload.errorCode === 'car_limit_reached';
    return (
      <StatusBanner
        tone="error"
        title={t('garage.upload.refusedTitle')}
        message={t(isOverLimit ? 'garage.upload.carLimit' : 'garage.upload.refused')}
        action={{ label: t('garage.upload.retry'), onPress: () => retryUpload(car.id) }}
        style={styles.notice}
      />
    );
  }
  if (photoUpload.status === 'refused') {
    return (
      <StatusBanner
        tone="error"
        title={t('garage.upload.photoRefusedTitle')}
        message={t(`garage.upload.${getPhotoProblemKey(photoUpload.errorCode)}`)}
        action={{ label: t('garage.upload.changePhoto'), onPress: onChangePhoto }}
        style={styles.notice}
      />
    );
  }

  const isCarPending = car.upload.status === 'pending';
  const isDelayed = !isOnline || hasFailed;
  if (!isDelayed || (!isCarPending && photoUpload.status === 'uploaded')) return null;
  return (
    <InlineMessage
      icon="cloud-upload-outline"
      text={t(isCarPending ? 'garage.upload.pending' : 'garage.upload.photoPending')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
