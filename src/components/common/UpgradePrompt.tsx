import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { PillButton } from './PillButton';

interface UpgradePromptProps {
  title: string;
  message: string;
  onPress: () => void;
  actionLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function UpgradePrompt({
  title,
  message,
  onPress,
  actionLabel,
  style,
}: UpgradePromptProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.textGroup}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </View>
      <PillButton label={actionLabel ?? t('common.unlock')} size="medium" onPress={onPress} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 14,
    borderColor: applyOpacity(colors.accent, 0.35),
    backgroundColor: colors.selectedSurface,
  },
  textGroup: { flex: 1, gap: 2 },
}));
