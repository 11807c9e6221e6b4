import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Drive, Moment } from '../../models/drive';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { EdgeFade } from '../common/EdgeFade';
import { FloatingBar } from '../common/FloatingBar';
import { MomentMap } from '../moments/MomentMap';
import { MomentSheet, useHeightAboveMomentSheet } from '../moments/MomentSheet';
import { useMomentSelection } from '../moments/useMomentSelection';
import { AttributionInsetContext } from '../route/AttributionInsetContext';

const SIDE_MARGIN = 52;
const END_MARGIN = 96;

/** The map at full size, where panning and zooming do not compete with a scroll view. */
export function FullDriveMap({ drive, moments }: { drive: Drive; moments: Moment[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetHeight = useWindowDimensions().height - useHeightAboveMomentSheet();
  const { selectedMoment, selectMoment, clearSelection } = useMomentSelection(moments);

  const padding = {
    top: insets.top + END_MARGIN,
    right: SIDE_MARGIN,
    bottom: selectedMoment ? sheetHeight : insets.bottom + END_MARGIN,
    left: SIDE_MARGIN,
  };

  return (
    <View style={styles.screen}>
      <AttributionInsetContext value={insets.bottom}>
        <MomentMap
          polyline={drive.polyline}
          moments={moments}
          selectedMoment={selectedMoment}
          onSelect={selectMoment}
          padding={padding}
          isInteractive
        />
      </AttributionInsetContext>
      <EdgeFade edge="top" height={insets.top + spacing.xxxl} />
      <FloatingBar backIcon="close" />
      {selectedMoment && (
        <MomentSheet
          drive={drive}
          moments={moments}
          moment={selectedMoment}
          onSelect={selectMoment}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
