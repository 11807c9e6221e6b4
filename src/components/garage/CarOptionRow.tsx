import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CarWithPhoto } from '../../hooks/useCars';
import { radii } from '../../theme/tokens';
import { formatCarName } from '../../utils/formatCarName';
import { CarPhoto } from '../common/CarPhoto';
import { OptionRow } from '../common/OptionRow';

interface CarOptionRowProps {
  car: CarWithPhoto;
  isSelected: boolean;
  needsPro: boolean;
  onPress: () => void;
}

export function CarOptionRow({ car, needsPro, ...rowProps }: CarOptionRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <OptionRow
      {...rowProps}
      leading={<CarPhoto uri={car.thumbnailUri} style={styles.photo} />}
      title={formatCarName(car)}
      description={car.archivedAt ? t('garage.choice.archived') : String(car.year)}
      badge={needsPro ? t('common.pro') : undefined}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 48, borderRadius: radii.thumbnail },
});
