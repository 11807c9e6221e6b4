import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Moment } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Numeral } from '../common/Numeral';
import { PressableScale } from '../common/PressableScale';
import { getMomentType, momentAppearances } from './momentAppearance';
import { useMomentForce } from './useMomentForce';

interface PenaltyRowProps {
  moment: Moment;
  timeZone: string;
  onPress: () => void;
}

export function PenaltyRow({ moment, timeZone, onPress }: PenaltyRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const force = useMomentForce(moment);
  const type = getMomentType(moment);
  const { icon, color } = momentAppearances[type];

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <IconCircle name={icon} color={color} size={32} />
      <View style={styles.textGroup}>
        <AppText variant="strong">{t(`drives.moment.${type}.title`)}</AppText>
        <AppText variant="caption">
          {[
            format.time(moment.t, timeZone),
            format.distanceMarker(moment.distanceM),
            force.text,
          ].join(' · ')}
        </AppText>
      </View>
      <View style={styles.points}>
        <Numeral value={format.points(moment.pointsLost)} size={17} />
        <Icon name="chevron-forward" size={16} color="mutedText" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 9,
  },
  textGroup: { flex: 1 },
  points: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
