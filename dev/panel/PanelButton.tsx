import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { panelColors, panelStyles } from './panelStyles';

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function PanelButton(props: PanelButtonProps): ReactNode {
  const { label, onPress, isSelected, isDisabled } = props;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <Text style={panelStyles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 6,
    backgroundColor: panelColors.control,
  },
  selected: { backgroundColor: panelColors.selected },
  dimmed: { opacity: 0.5 },
});
