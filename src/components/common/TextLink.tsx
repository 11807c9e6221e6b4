import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  hasChevron?: boolean;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  hasChevron = false,
  color = 'accentText',
  style,
}: TextLinkProps): ReactNode {
  return (
    <PressableScale
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <AppText variant="strongCaption" color={color}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={14} color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
