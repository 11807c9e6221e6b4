import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from '../common/Icon';
import { RouteDrawing } from './RouteDrawing';

interface RouteThumbnailProps {
  polyline: string[];
  size?: number;
  /** Shown when `polyline` is empty. */
  emptyIcon?: IconName;
}

export function RouteThumbnail({
  polyline,
  size = 52,
  emptyIcon = 'car-sport-outline',
}: RouteThumbnailProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {polyline.length > 0 ? (
        <RouteDrawing
          polyline={polyline}
          width={size}
          height={size}
          strokeWidth={1.6}
          padding={size * 0.14}
        />
      ) : (
        <Icon name={emptyIcon} size={size * 0.36} color="mutedText" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raisedSurface,
  },
}));
