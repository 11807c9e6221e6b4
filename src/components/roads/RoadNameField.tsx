import type { ReactNode } from 'react';
import { type Control, Controller, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_ROAD_NAME_LENGTH, type RoadNameValues } from '../../hooks/roads/useRoadNameForm';
import { TextField } from '../common/TextField';

interface RoadNameFieldProps {
  control: Control<RoadNameValues>;
  hasSaveFailed: boolean;
  onSubmit?: () => void;
}

export function RoadNameField({ control, hasSaveFailed, onSubmit }: RoadNameFieldProps): ReactNode {
  const { t } = useTranslation();

  function getErrorMessage(error: FieldError | undefined) {
    if (!error) return hasSaveFailed ? t('roads.saveFailed') : undefined;
    return error.type === 'too_big'
      ? t('roads.name.tooLong', { maxLength: MAX_ROAD_NAME_LENGTH })
      : t('roads.name.missing');
  }

  return (
    <Controller
      control={control}
      name="name"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('roads.name.label')}
          placeholder={t('roads.name.placeholder')}
          error={getErrorMessage(fieldState.error)}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
          maxLength={MAX_ROAD_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          hasCounter
        />
      )}
    />
  );
}
