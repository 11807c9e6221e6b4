import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { DiscardSheet } from '../../components/common/DiscardSheet';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { NicknameField } from '../../components/onboarding/NicknameField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNicknameForm } from '../../hooks/useNicknameForm';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function ChangeNicknameScreen({ navigation }: ScreenProps<'ChangeNickname'>): ReactNode {
  const { t } = useTranslation();
  const form = useNicknameForm(leaveScreen);
  const guard = useDiscardGuard(form.isChanged);

  function leaveScreen() {
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationBar title={t('profile.edit.changeNickname')} />}
      footer={
        <PillButton
          label={t('common.save')}
          isDisabled={!form.canSave}
          isLoading={form.isSaving}
          onPress={form.saveNickname}
        />
      }
    >
      <AppText style={styles.explanation}>{t('profile.edit.nicknameExplanation')}</AppText>
      <NicknameField form={form} />
      <DiscardSheet {...guard.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { marginVertical: spacing.lg } });
