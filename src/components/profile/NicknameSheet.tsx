import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNicknameForm } from '../../hooks/useNicknameForm';
import { spacing } from '../../theme/tokens';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { NicknameField } from '../onboarding/NicknameField';

interface NicknameEditorProps {
  onIsChangedChange: (isChanged: boolean) => void;
  onSaved: () => void;
}

/** The text lives inside the sheet's portal, where each keystroke renders without a delay. */
function NicknameEditor({ onIsChangedChange, onSaved }: NicknameEditorProps) {
  const { t } = useTranslation();
  const form = useNicknameForm(onSaved);
  useEffect(() => onIsChangedChange(form.isChanged), [form.isChanged, onIsChangedChange]);

  return (
    <>
      <NicknameField form={form} />
      <PillButton
        label={t('common.save')}
        isDisabled={!form.canSave}
        isLoading={form.isSaving}
        onPress={form.saveNickname}
        style={styles.button}
      />
    </>
  );
}

export function NicknameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isChanged, setIsChanged] = useState(false);
  return (
    <Sheet
      isOpen
      title={t('profile.edit.changeNickname')}
      hasUnsavedText={isChanged}
      onClose={onClose}
    >
      <NicknameEditor onIsChangedChange={setIsChanged} onSaved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xxl } });
