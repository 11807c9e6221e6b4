import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { IconButton } from '../common/IconButton';

interface OptionsButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  /** The narrower icon, for a crowded row. */
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The ellipsis at the end of a row. Its touch area overhangs, so the icon meets the row's edge. */
export function OptionsButton({ isVertical, style, ...props }: OptionsButtonProps): ReactNode {
  return (
    <IconButton
      {...props}
      icon={isVertical ? 'ellipsis-vertical' : 'ellipsis-horizontal'}
      iconSize={isVertical ? 16 : 20}
      color="mutedText"
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -6, marginRight: -12 } });
