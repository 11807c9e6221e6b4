import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NicknameForm } from '../../hooks/useNicknameForm';
import { NICKNAME_MAX_LENGTH } from '../../utils/nickname';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';

export function NicknameField({ form }: { form: NicknameForm }): ReactNode {
  const { t } = useTranslation();
  const isAvailable = form.isAvailable && !form.errorMessage;

  return (
    <TextField
      autoFocus
      hasCounter
      isLabelHidden
      variant="large"
      label={t('onboarding.nickname.label')}
      placeholder={t('onboarding.nickname.label')}
      autoCapitalize="none"
      autoComplete="username-new"
      autoCorrect={false}
      maxLength={NICKNAME_MAX_LENGTH}
      returnKeyType="done"
      value={form.nickname}
      error={form.errorMessage}
      hint={isAvailable ? t('onboarding.nickname.available') : undefined}
      trailing={isAvailable && <Icon name="checkmark-circle" color="green" />}
      onChangeText={form.changeText}
      onSubmitEditing={form.saveNickname}
    />
  );
}
