import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { EdgeFade } from '../common/EdgeFade';
import { InlineMessage } from '../common/InlineMessage';
import { MomentMap } from '../moments/MomentMap';

/** Room for a pin's pill around the route. The top also clears the floating buttons. */
const ROUTE_MARGIN = 46;
const BUTTON_ROW_HEIGHT = 40;

interface DriveMapHeaderProps extends Omit<ComponentProps<typeof MomentMap>, 'padding'> {
  height: number;
}

export function DriveMapHeader({ height, ...mapProps }: DriveMapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const padding = {
    top: topInset + BUTTON_ROW_HEIGHT + ROUTE_MARGIN,
    right: ROUTE_MARGIN,
    bottom: ROUTE_MARGIN + spacing.sm,
    left: ROUTE_MARGIN,
  };

  return (
    <View style={[styles.header, { height, paddingTop: topInset }]}>
      <MomentMap {...mapProps} padding={padding} />
      {mapProps.polyline.length === 0 && (
        <InlineMessage icon="locate-outline" text={t('drives.detail.noRoute')} />
      )}
      <EdgeFade edge="top" height={topInset + spacing.xxxl} />
      <EdgeFade edge="bottom" height={spacing.xxxl} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', justifyContent: 'center' } });
