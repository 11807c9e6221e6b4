import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

/** A Screen's footer with a rule above it. The rule spans the screen, so it undoes the padding. */
export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.xs,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.gutter,
    paddingTop: 10,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
