import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarPhotoDraft } from '../../hooks/garage/useCarPhotoDraft';
import { ForcedTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { CarPhoto } from '../common/CarPhoto';
import { IconButton } from '../common/IconButton';
import { InlineMessage } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';

export function CarPhotoField({ photo }: { photo: CarPhotoDraft }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <CarPhoto uri={photo.uri} style={styles.photo}>
        <ForcedTheme scheme="dark">
          <View style={styles.actions}>
            <PillButton
              label={t(photo.uri ? 'garage.form.changePhoto' : 'garage.form.addPhoto')}
              icon="camera-outline"
              variant="secondary"
              size="small"
              isLoading={photo.isPicking}
              onPress={photo.pickPhoto}
              style={styles.pickButton}
            />
            {photo.uri && (
              <IconButton
                icon="trash-outline"
                variant="filled"
                size={36}
                iconSize={17}
                accessibilityLabel={t('garage.form.removePhoto')}
                onPress={photo.removePhoto}
              />
            )}
          </View>
        </ForcedTheme>
      </CarPhoto>
      {photo.hasPickFailed && <InlineMessage tone="error" text={t('garage.form.photoFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  photo: { aspectRatio: 1.9, borderRadius: radii.card },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  pickButton: { flexShrink: 1 },
});
