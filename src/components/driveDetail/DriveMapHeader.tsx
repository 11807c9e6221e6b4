import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { InlineMessage } from '../common/InlineMessage';
import { MapHeader } from '../common/MapHeader';
import { MomentMap } from '../moments/MomentMap';
import { useHeightAboveMomentSheet } from '../moments/MomentSheet';

/** Room for a pin's pill around the route. */
const ROUTE_MARGIN = 46;
const BUTTON_ROW_HEIGHT = 40;

interface DriveMapHeaderProps extends Omit<ComponentProps<typeof MomentMap>, 'padding'> {
  height: number;
}

export function DriveMapHeader({ height, ...mapProps }: DriveMapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const uncoveredHeight = useHeightAboveMomentSheet();
  const routeBottom = ROUTE_MARGIN + spacing.md;
  const padding = {
    top: useSafeAreaInsets().top + BUTTON_ROW_HEIGHT + ROUTE_MARGIN,
    right: ROUTE_MARGIN,
    bottom: mapProps.selectedMoment ? Math.max(routeBottom, height - uncoveredHeight) : routeBottom,
    left: ROUTE_MARGIN,
  };

  return (
    <MapHeader height={height}>
      <MomentMap {...mapProps} padding={padding} />
      {mapProps.polyline.length === 0 && (
        <InlineMessage
          icon="locate-outline"
          text={t('drives.detail.noRoute')}
          style={styles.message}
        />
      )}
    </MapHeader>
  );
}

const styles = StyleSheet.create({
  message: { position: 'absolute', top: '55%', alignSelf: 'center' },
});
