import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { PillButton } from '../common/PillButton';
import { RowGroup } from '../common/RowGroup';
import { StepLayout, type StepProps } from './StepLayout';

const EXPLANATIONS = [
  { name: 'precise', icon: 'locate' },
  { name: 'background', icon: 'phone-portrait-outline' },
  { name: 'control', icon: 'shield-checkmark-outline' },
] as const;

/** The disclosure that the stores require before the system asks for background location. */
export function LocationStep({ header, onComplete }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { requestAccess, requestBackgroundAccess } = useLocationAccess();
  const [isRequesting, setIsRequesting] = useState(false);

  // A refusal does not stop onboarding: the Record screen explains it and offers the fix.
  async function requestPermissions() {
    setIsRequesting(true);
    try {
      const problem = await requestAccess();
      if (!problem) await requestBackgroundAccess();
    } finally {
      onComplete();
    }
  }

  return (
    <StepLayout
      header={header}
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      footer={
        <PillButton
          label={t('onboarding.continue')}
          isLoading={isRequesting}
          onPress={() => void requestPermissions()}
        />
      }
    >
      <RowGroup>
        {EXPLANATIONS.map(({ name, icon }) => (
          <View key={name} style={styles.row}>
            <IconCircle name={icon} size={40} />
            <View style={styles.text}>
              <AppText variant="strong">{t(`onboarding.location.${name}.title`)}</AppText>
              <AppText variant="caption">{t(`onboarding.location.${name}.message`)}</AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
