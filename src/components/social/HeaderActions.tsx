import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Plain icon buttons in a TabHeader. The last icon, not its touch area, meets the gutter. */
export function HeaderActions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -10 } });
