import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

const BUTTON_SIZE = 200;
const SQUARE_SIZE = 52;

interface StopButtonProps {
  isStopping: boolean;
  onPress: () => void;
}

export function StopButton({ isStopping, onPress }: StopButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityLabel={t('record.active.stopLabel')}
      aria-busy={isStopping}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.square}>
        {isStopping && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      </View>
      <AppText variant="smallTitle" allowFontScaling={false} style={styles.label}>
        {t('record.active.stop')}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  square: {
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    justifyContent: 'center',
    borderRadius: radii.option,
    backgroundColor: colors.accent,
  },
  label: { letterSpacing: 2, textTransform: 'uppercase' },
}));
