import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface StepIndicatorProps {
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('onboarding.step', { stepNumber, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
      <AppText variant="caption" style={styles.count}>{`${stepNumber}/${stepCount}`}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.route },
  count: { marginLeft: spacing.sm },
}));
