import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme/tokens';
import type { Quantity } from '../../utils/quantityFormatters';
import { AppText } from '../common/AppText';
import { Numeral } from '../common/Numeral';
import { ScoreRing } from '../drive/ScoreRing';

interface TotalsSummaryProps {
  label: string;
  distance: Quantity;
  avgScore: number | null;
}

export function TotalsSummary({ label, distance, avgScore }: TotalsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.summary}>
      <View accessible style={styles.distance}>
        <AppText variant="label">{label}</AppText>
        <Numeral {...distance} size={isNarrow ? 28 : 44} />
      </View>
      {avgScore !== null && (
        <>
          <AppText variant="label" align="right" maxFontSizeMultiplier={1.2}>
            {t('profile.totals.averageScore')}
          </AppText>
          <ScoreRing score={avgScore} size={isNarrow ? 56 : 66} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  distance: { flex: 1 },
});
