import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { LocationProblem } from '../../services/recording/locationProblem';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';

const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

const STEPS = {
  undetermined: [],
  denied: [`${PLATFORM}.openApp`, `${PLATFORM}.allow`, `${PLATFORM}.precise`],
  approximate: [`${PLATFORM}.openApp`, `${PLATFORM}.precise`, 'comeBack'],
  servicesOff: [`${PLATFORM}.openServices`, `${PLATFORM}.enableServices`, 'comeBack'],
} as const;

/** How to fix `problem` in the system settings, in each platform's own words. */
export function LocationSteps({ problem }: { problem: LocationProblem }): ReactNode {
  const styles = useStyles();
  if (STEPS[problem].length === 0) return null;

  return (
    <RowGroup>
      {STEPS[problem].map((step, index) => (
        <View key={step} accessible style={styles.row}>
          <View style={styles.number}>
            <AppText variant="strongCaption" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>
            <Trans
              i18nKey={`record.access.steps.${step}`}
              components={{ strong: <AppText variant="strong" /> }}
            />
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  text: { flex: 1 },
}));
