import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardEntry } from '../../api/socialTypes';
import { spacing } from '../../theme/tokens';
import { PodiumColumn } from './PodiumColumn';

/** Second, first, third. */
const DISPLAY_ORDER = [1, 0, 2];

export function LeaderboardTopThree({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  return (
    <View style={styles.podium}>
      {DISPLAY_ORDER.map((index) => (
        <View key={index} style={styles.column}>
          {entries[index] && <PodiumColumn entry={entries[index]} index={index} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingHorizontal: 10 },
  column: { flex: 1 },
});
