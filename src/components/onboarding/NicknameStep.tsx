import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useMe } from '../../hooks/useMe';
import { useNicknameForm } from '../../hooks/useNicknameForm';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { PillButton } from '../common/PillButton';
import { SlowNotice } from '../common/SlowNotice';
import { NicknameField } from './NicknameField';
import { StepLayout, type StepProps } from './StepLayout';

export function NicknameStep({ header, onComplete }: StepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const form = useNicknameForm(onComplete);
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      <StepLayout
        header={header}
        title={t('onboarding.nickname.title')}
        message={t('onboarding.nickname.message')}
        footer={
          <PillButton
            label={t('onboarding.continue')}
            isDisabled={!form.canSave}
            isLoading={form.isSaving}
            onPress={form.saveNickname}
          />
        }
      >
        {!isKeyboardVisible && (
          <View style={styles.avatarRing}>
            <Avatar userId={me.id} nickname={form.nickname || me.email} size={112} />
          </View>
        )}
        <NicknameField form={form} />
      </StepLayout>
      {form.isSaving && <SlowNotice onRetry={form.saveNickname} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatarRing: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    padding: 6,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.route,
  },
}));
