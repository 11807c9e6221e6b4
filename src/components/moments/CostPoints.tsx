import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { getPenalties } from '../../utils/moments';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TextLink } from '../common/TextLink';
import { PenaltyRow } from './PenaltyRow';

const COLLAPSED_ROW_COUNT = 3;
/** A very long drive has hundreds of penalties, and this list is not virtualised. */
const PAGE_SIZE = 50;

interface CostPointsProps {
  moments: Moment[];
  timeZone: string;
  onSelect: (moment: Moment) => void;
}

export function CostPoints({ moments, timeZone, onSelect }: CostPointsProps): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const penalties = getPenalties(moments);
  const isExpanded = rowCount > COLLAPSED_ROW_COUNT;
  const hiddenCount = penalties.length - rowCount;

  const toggleAction = isExpanded
    ? { label: t('drives.costPoints.showFewer'), onPress: () => setRowCount(COLLAPSED_ROW_COUNT) }
    : {
        label: t('drives.costPoints.showAll', { count: penalties.length }),
        onPress: () => setRowCount(PAGE_SIZE),
      };

  return (
    <View>
      <SectionHeader
        title={t('drives.costPoints.title')}
        action={penalties.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <RowGroup>
        {penalties.slice(0, rowCount).map((moment) => (
          <PenaltyRow
            key={moment.id}
            moment={moment}
            timeZone={timeZone}
            onPress={() => onSelect(moment)}
          />
        ))}
        {isExpanded && hiddenCount > 0 && (
          <TextLink
            label={t('drives.costPoints.showMore', { count: Math.min(hiddenCount, PAGE_SIZE) })}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {penalties.length === 0 && (
          <View style={styles.emptyRow}>
            <IconCircle name="checkmark" color="green" size={32} />
            <View style={styles.emptyText}>
              <AppText variant="strong">{t('drives.costPoints.none.title')}</AppText>
              <AppText variant="caption">{t('drives.costPoints.none.message')}</AppText>
            </View>
          </View>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  emptyText: { flex: 1 },
});
