import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateDrive } from '../../hooks/useDrives';
import { useFormatters } from '../../hooks/useFormatters';
import { type Drive, MAX_TITLE_LENGTH } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface TitleSheetProps {
  drive: Drive;
  onClose: () => void;
}

/** Open for as long as it is mounted, so that each edit starts from the saved title. */
export function TitleSheet({ drive, onClose }: TitleSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const updateDrive = useUpdateDrive();
  const { control, handleSubmit, formState, setFocus } = useForm({
    defaultValues: { title: drive.title ?? '' },
  });

  const saveTitle = handleSubmit(({ title }) =>
    updateDrive.mutate(
      { id: drive.id, changes: { title: title.trim() || null } },
      { onSuccess: onClose },
    ),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('drives.title.heading')}
      onOpened={() => setFocus('title')}
      hasUnsavedText={formState.isDirty}
    >
      <Controller
        control={control}
        name="title"
        render={({ field }) => (
          <TextField
            label={t('drives.title.label')}
            hint={t('drives.title.hint')}
            error={updateDrive.isError ? t('drives.detail.saveFailed') : undefined}
            placeholder={format.driveTitle({ ...drive, title: null })}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void saveTitle()}
            maxLength={MAX_TITLE_LENGTH}
            returnKeyType="done"
            ref={field.ref}
            hasCounter
          />
        )}
      />
      <PillButton
        label={t('common.save')}
        isLoading={updateDrive.isPending}
        onPress={() => void saveTitle()}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xxl } });
