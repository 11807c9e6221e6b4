import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { type Statistic, StatRow } from './StatRow';

export function StatGrid({ rows }: { rows: Statistic[][] }): ReactNode {
  return (
    <View>
      {rows.map((statistics, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <StatRow statistics={statistics} style={styles.row} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
