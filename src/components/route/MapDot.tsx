import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../../analysis/samples';
import type { MapMarker } from '../../platform/map';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

interface MapDotProps {
  color: ColorName;
  size?: number;
  isHollow?: boolean;
}

export function MapDot({ color, size = 13, isHollow = false }: MapDotProps): ReactNode {
  const { colors, mapColors } = useTheme();

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        borderWidth: isHollow ? 3 : 1.5,
        borderColor: isHollow ? colors[color] : mapColors.land,
        backgroundColor: isHollow ? mapColors.land : colors[color],
      }}
    />
  );
}

interface DotMarkerOptions extends MapDotProps {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  zIndex?: number;
}

export function createDotMarker({ color, size, isHollow, ...marker }: DotMarkerOptions): MapMarker {
  return {
    ...marker,
    anchor: { x: 0.5, y: 0.5 },
    content: <MapDot color={color} size={size} isHollow={isHollow} />,
  };
}
