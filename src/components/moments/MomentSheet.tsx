import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAKING_THRESHOLD_G } from '../../analysis/events/detectEvents';
import { useFormatters } from '../../hooks/useFormatters';
import type { Drive, Moment } from '../../models/drive';
import { spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { findHardestBraking } from '../../utils/moments';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { Sheet } from '../common/Sheet';
import { StatRow } from '../common/StatRow';
import { useLiveRegion } from '../common/useLiveRegion';
import { getMomentType, momentAppearances } from './momentAppearance';
import { MomentTrace } from './MomentTrace';
import { useMomentForce } from './useMomentForce';

/** Enough for the content at the default text size. Larger text scrolls. */
const SHEET_HEIGHT = 480;
/** Room below the status bar for the map's buttons and the selected pin. */
const MIN_FOCUS_HEIGHT = 184;

/** The part of the window in which a map should show the selected moment. */
export function useHeightAboveMomentSheet(): number {
  const minHeight = useSafeAreaInsets().top + MIN_FOCUS_HEIGHT;
  return Math.max(minHeight, useWindowDimensions().height - SHEET_HEIGHT);
}

interface MomentSheetProps {
  drive: Pick<Drive, 'id' | 'timeZone'>;
  /** In time order. */
  moments: Moment[];
  moment: Moment;
  onSelect: (moment: Moment) => void;
  onClose: () => void;
}

export function MomentSheet({
  drive,
  moments,
  moment,
  onSelect,
  onClose,
}: MomentSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const force = useMomentForce(moment);
  const maxHeight = useWindowDimensions().height - useHeightAboveMomentSheet();
  const type = getMomentType(moment);
  const { icon, color } = momentAppearances[type];
  const index = moments.indexOf(moment);
  const isHardestBraking = moment === findHardestBraking(moments);
  const isGentleBraking = type === 'braking' && moment.valueG <= BRAKING_THRESHOLD_G;

  const title = t(
    isHardestBraking ? 'drives.moment.hardestBraking' : `drives.moment.${type}.title`,
  );
  const position = t('drives.moment.position', { index: index + 1, count: moments.length });
  useLiveRegion(`${title}, ${position}`);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasScrim={false}
      maxHeight={maxHeight}
      title={title}
      subtitle={`${format.timeWithSeconds(moment.t, drive.timeZone)} · ${format.distanceMarker(moment.distanceM)}`}
      leading={<IconCircle name={icon} color={color} />}
    >
      <StatRow
        style={styles.statistics}
        statistics={[
          { label: t('drives.moment.before'), ...format.speed(moment.speedBeforeKmh) },
          { label: t('drives.moment.after'), ...format.speed(moment.speedAfterKmh) },
          { label: t('drives.moment.force'), ...force },
          {
            label: t('drives.moment.points'),
            value: format.points(moment.pointsLost),
            color: moment.pointsLost > 0 ? 'red' : 'text',
          },
        ]}
      />
      <MomentTrace drive={drive} moment={moment} />
      <View style={styles.advice}>
        <Icon name="bulb-outline" size={22} color="accentText" />
        <AppText color="text" style={styles.adviceText}>
          {t(
            isGentleBraking ? 'drives.moment.gentleBrakingAdvice' : `drives.moment.${type}.advice`,
          )}
        </AppText>
      </View>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          variant="filled"
          accessibilityLabel={t('drives.moment.previous')}
          isDisabled={index === 0}
          onPress={() => onSelect(moments[index - 1])}
        />
        <AppText variant="label" aria-live="polite">
          {position}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="filled"
          accessibilityLabel={t('drives.moment.next')}
          isDisabled={index === moments.length - 1}
          onPress={() => onSelect(moments[index + 1])}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  statistics: { marginHorizontal: -spacing.sm, paddingTop: 0, paddingBottom: spacing.lg },
  // Room for two lines keeps the pager still from one moment to the next.
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 44,
    marginVertical: spacing.md,
  },
  adviceText: { flex: 1, fontFamily: fontFamilies.medium },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
