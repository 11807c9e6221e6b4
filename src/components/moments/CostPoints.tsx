import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Moment } from '../../models/drive';
import { getPenalties } from '../../utils/moments';
import { DescriptionRow } from '../common/DescriptionRow';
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
          <DescriptionRow
            icon="checkmark"
            iconColor="green"
            iconSize={32}
            title={t('drives.costPoints.none.title')}
            description={t('drives.costPoints.none.message')}
          />
        )}
      </RowGroup>
    </View>
  );
}
