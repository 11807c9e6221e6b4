import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../../analysis/samples';
import type { MapMarker } from '../../platform/map';
import { applyOpacity, type ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { type PinSide, RAISED_STEM_EXTENSION } from '../../utils/pinPlacement';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { MapDot } from './MapDot';

/** `baseSize` is the box around the dot, which the halo of a selected pin fills. */
const NORMAL_SIZES = { pillHeight: 32, stemHeight: 12, baseSize: 12, dotSize: 12 };
const SELECTED_SIZES = { pillHeight: 42, stemHeight: 14, baseSize: 44, dotSize: 16 };

interface MapPinProps {
  label: string;
  icon: IconName;
  color: ColorName;
  variant?: 'outlined' | 'solid';
  /** Where the pill is, relative to the point. */
  side?: PinSide;
  isSelected?: boolean;
}

function getPinSizes({ side, isSelected }: Pick<MapPinProps, 'side' | 'isSelected'>) {
  const sizes = isSelected ? SELECTED_SIZES : NORMAL_SIZES;
  return side === 'raised'
    ? { ...sizes, stemHeight: sizes.stemHeight + RAISED_STEM_EXTENSION }
    : sizes;
}

function MapPin({
  label,
  icon,
  color,
  variant = 'outlined',
  side,
  isSelected,
}: MapPinProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pillHeight, stemHeight, baseSize, dotSize } = getPinSizes({ side, isSelected });
  const isBelow = side === 'below';
  const tint = colors[color];
  const isSolid = variant === 'solid';
  const discSize = pillHeight - 8;
  const haloWidth = (baseSize - dotSize) / 2;

  return (
    <View style={[styles.pin, isBelow && styles.flipped]}>
      <View
        style={[
          styles.pill,
          { height: pillHeight, borderColor: applyOpacity(tint, isSelected ? 1 : 0.5) },
          isSolid && { backgroundColor: tint, gap: 0 },
        ]}
      >
        <View style={[styles.circle, { width: discSize, height: discSize, backgroundColor: tint }]}>
          <Icon name={icon} size={discSize * 0.6} color="background" />
        </View>
        <AppText
          variant={isSelected ? 'strong' : 'strongCaption'}
          color={isSolid ? 'background' : 'text'}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
      <View
        style={[
          styles.stem,
          { height: stemHeight + haloWidth, backgroundColor: tint },
          isBelow ? { marginTop: -haloWidth } : { marginBottom: -haloWidth },
        ]}
      />
      <View
        style={[
          styles.circle,
          { width: baseSize, height: baseSize, backgroundColor: applyOpacity(tint, 0.2) },
        ]}
      >
        <MapDot color={color} size={dotSize} />
      </View>
    </View>
  );
}

interface PinMarkerOptions extends MapPinProps {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** Creates a labelled pill on a stem, whose dot lies on `coordinate`. */
export function createPinMarker({
  id,
  coordinate,
  accessibilityLabel,
  onPress,
  ...pinProps
}: PinMarkerOptions): MapMarker {
  const { label, side = 'above', isSelected = false } = pinProps;
  const { pillHeight, stemHeight, baseSize } = getPinSizes(pinProps);
  const dotOffset = baseSize / 2 / (pillHeight + stemHeight + baseSize);

  return {
    id: [id, side, isSelected].join(':'),
    coordinate,
    anchor: { x: 0.5, y: side === 'below' ? dotOffset : 1 - dotOffset },
    accessibilityLabel: accessibilityLabel ?? label,
    // A long stem passes behind the neighbouring pill.
    zIndex: side === 'raised' ? 2 : 3,
    onPress,
    content: <MapPin {...pinProps} />,
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: { alignItems: 'center' },
  flipped: { flexDirection: 'column-reverse' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 3,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  stem: { width: 1.5 },
}));
