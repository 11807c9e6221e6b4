import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardStatistic } from '../../../models/shareCard';
import { applyOpacity, fixedColors } from '../../../theme/colors';
import { CardBox } from '../CardBox';
import { useCardScale } from '../CardContext';
import type { Box } from '../cardDesign';
import { CardStatisticView } from '../CardStatisticView';
import { fitNumeralSize } from '../fitNumeralSize';

const PADDING_AND_UNIT_WIDTH = 46;
export const RULE_COLOR = applyOpacity(fixedColors.white, 0.28);

export function AtlasTable({ rows, box }: { rows: CardStatistic[][]; box: Box }): ReactNode {
  const scale = useCardScale();
  const maxNumeralWidth = box.width / rows[0].length - PADDING_AND_UNIT_WIDTH;
  const maxNumeralSize = (box.height / rows.length) * 0.41;
  const numeralSize = Math.min(
    ...rows
      .flat()
      .filter(({ isPhrase }) => !isPhrase)
      .map(({ value }) => fitNumeralSize([value], maxNumeralWidth, maxNumeralSize)),
  );

  return (
    <CardBox box={box}>
      {rows.map((row) => (
        <View key={row[0].label} style={[styles.row, { borderTopWidth: scale }]}>
          {row.map((statistic, index) => (
            <View
              key={statistic.label}
              style={[
                styles.cell,
                { paddingLeft: 14 * scale, borderLeftWidth: index > 0 ? scale : 0 },
                // A phrase needs more than a third of the width.
                statistic.isPhrase && row.length > 2 && styles.wideCell,
              ]}
            >
              <CardStatisticView statistic={statistic} size={numeralSize} labelSize={9.5} />
            </View>
          ))}
        </View>
      ))}
    </CardBox>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', borderColor: RULE_COLOR },
  cell: { flex: 1, justifyContent: 'center', borderColor: RULE_COLOR },
  wideCell: { flex: 1.3 },
});
