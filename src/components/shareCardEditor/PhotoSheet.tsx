import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLibraryPhoto } from '../../hooks/shareCard/useLibraryPhoto';
import { useCars } from '../../hooks/useCars';
import { radii, spacing } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { CarPhoto } from '../common/CarPhoto';
import { InlineMessage } from '../common/InlineMessage';
import { OptionRow } from '../common/OptionRow';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';

interface PhotoSheetProps {
  isOpen: boolean;
  /** Null is the bundled artwork. */
  selectedUri: string | null;
  onSelect: (uri: string | null) => void;
  onClose: () => void;
}

export function PhotoSheet({ isOpen, selectedUri, onSelect, onClose }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const carsWithPhoto = useCars().data?.filter(({ photoUri }) => photoUri !== null) ?? [];
  const libraryPhoto = useLibraryPhoto(selectPhoto);

  function selectPhoto(uri: string | null) {
    onSelect(uri);
    onClose();
  }

  function renderOption(uri: string | null, title: string, description?: string) {
    return (
      <OptionRow
        key={uri}
        title={title}
        description={description}
        leading={<CarPhoto uri={uri} style={styles.thumbnail} />}
        isSelected={uri === selectedUri}
        onPress={() => selectPhoto(uri)}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('shareCard.photo.title')}>
      <View role="radiogroup" style={styles.options}>
        {libraryPhoto.uri && renderOption(libraryPhoto.uri, t('shareCard.photo.fromLibrary'))}
        {carsWithPhoto.map((car) =>
          renderOption(car.photoUri, formatCarName(car), t('shareCard.photo.fromGarage')),
        )}
        {renderOption(null, t('shareCard.photo.artwork'))}
      </View>
      <View style={styles.footer}>
        {libraryPhoto.hasPickFailed && (
          <InlineMessage tone="error" text={t('shareCard.photo.pickFailed')} />
        )}
        <PillButton
          label={t('shareCard.photo.pick')}
          icon="images-outline"
          variant="secondary"
          isLoading={libraryPhoto.isPicking}
          onPress={libraryPhoto.pickPhoto}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  thumbnail: { width: 64, height: 44, borderRadius: radii.thumbnail },
  footer: { gap: spacing.sm, marginTop: spacing.lg },
});
