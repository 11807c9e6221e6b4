import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCarChoice } from '../../hooks/record/useCarChoice';
import { useRecordingPreview } from '../../hooks/record/useRecording';
import { useMe } from '../../hooks/useMe';
import type { UnsavedRecording } from '../../models/recording';
import type { SaveChoices } from '../../services/recording/RecordingService';
import { spacing } from '../../theme/tokens';
import { AudienceOptions } from '../common/AudienceOptions';
import { InlineMessage } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { RouteThumbnail } from '../route/RouteThumbnail';
import { CarTiles } from './CarTiles';
import { useRecordingSummaryText } from './useRecordingSummaryText';

interface SaveSheetProps {
  isOpen: boolean;
  recording: UnsavedRecording;
  onClose: () => void;
  onSave: (choices: SaveChoices) => void;
  onKeepRecording: () => void;
  onDiscard: () => void;
}

export function SaveSheet({ isOpen, recording, ...handlers }: SaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const { defaultAudience } = useMe();
  const preview = useRecordingPreview(recording);
  const carChoice = useCarChoice(recording.carId);
  const [audience, setAudience] = useState(recording.audience ?? defaultAudience);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handlers.onClose}
      title={t('record.save.title')}
      titleVariant="title"
      subtitle={useRecordingSummaryText(recording)}
      trailing={<RouteThumbnail polyline={preview?.thumbnailPolyline ?? []} size={56} />}
    >
      {preview?.isTooShort && (
        <InlineMessage
          icon="information-circle-outline"
          text={t('record.save.tooShort')}
          style={styles.section}
        />
      )}
      {carChoice.cars.length > 0 && (
        <View style={styles.section}>
          <SectionHeader variant="label" title={t('record.car.label')} style={styles.label} />
          <CarTiles choice={carChoice} />
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader variant="label" title={t('common.audience.label')} style={styles.label} />
        <AudienceOptions
          value={audience}
          onChange={setAudience}
          defaultAudience={defaultAudience}
        />
      </View>
      <PillButton
        label={t('record.save.confirm')}
        isDisabled={carChoice.isLoading}
        onPress={() => handlers.onSave({ carId: carChoice.carId, audience })}
      />
      <View style={styles.secondaryActions}>
        <PillButton
          label={t('record.save.keepRecording')}
          variant="ghost"
          size="medium"
          onPress={handlers.onKeepRecording}
          style={styles.secondaryAction}
        />
        <PillButton
          label={t('record.save.discard')}
          variant="ghost"
          size="medium"
          onPress={handlers.onDiscard}
          style={styles.secondaryAction}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.lg },
  label: { marginTop: 0 },
  secondaryActions: { flexDirection: 'row', marginTop: spacing.xs },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
});
