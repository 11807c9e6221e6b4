import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const driveRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 14,
  },
  textGroup: { flex: 1, gap: 2 },
});
