import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGpsQuality } from '../../hooks/record/useGpsQuality';
import type { LocationAccessControls } from '../../hooks/useLocationAccess';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { StatusDot } from './StatusDot';

const DOT_COLORS = {
  ready: 'green',
  searching: 'mutedText',
  weak: 'amber',
  undetermined: 'amber',
  approximate: 'amber',
  denied: 'red',
  servicesOff: 'red',
} as const;

interface GpsStatusProps extends Pick<LocationAccessControls, 'access' | 'problem'> {
  onProblemPress: () => void;
}

export function GpsStatus({ access, problem, onProblemPress }: GpsStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const quality = useGpsQuality(access !== null && problem === null);
  const status = problem ?? quality;

  const content = (
    <>
      <StatusDot color={DOT_COLORS[status]} size={8} />
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {t(`record.gps.${status}`)}
      </AppText>
    </>
  );

  return problem ? (
    <PressableScale hitSlop={spacing.sm} onPress={() => onProblemPress()} style={styles.pill}>
      {content}
    </PressableScale>
  ) : (
    <View style={styles.pill}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
}));
