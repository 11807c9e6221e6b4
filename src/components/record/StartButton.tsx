import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

const BUTTON_SIZE = 180;
const RING_SIZE = 206;
const GLOW_SIZE = 300;

interface StartButtonProps {
  isStarting: boolean;
  onPress: () => void;
}

export function StartButton({ isStarting, onPress }: StartButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const center = { cx: GLOW_SIZE / 2, cy: GLOW_SIZE / 2 };

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.glow}>
        <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
          <Defs>
            <RadialGradient id="startGlow">
              <Stop offset={0.55} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={0.75} stopColor={colors.accent} stopOpacity={0.1} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...center} r={GLOW_SIZE / 2} fill="url(#startGlow)" />
          <Circle {...center} r={RING_SIZE / 2} fill="none" stroke={colors.accent} opacity={0.4} />
        </Svg>
      </View>
      <PressableScale
        accessibilityLabel={t('record.startLabel')}
        aria-busy={isStarting}
        onPress={() => onPress()}
        style={styles.button}
      >
        {isStarting ? (
          <ActivityIndicator aria-hidden size="large" color={colors.onAccent} />
        ) : (
          <AppText variant="title" color="onAccent" allowFontScaling={false} style={styles.label}>
            {t('record.start')}
          </AppText>
        )}
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.lg,
  },
  glow: { position: 'absolute', pointerEvents: 'none' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 34, lineHeight: 42, letterSpacing: 1, textTransform: 'uppercase' },
}));
