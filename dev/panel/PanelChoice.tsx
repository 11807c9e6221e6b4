import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';

interface PanelChoiceProps<Value> {
  label: string;
  /** Values by their label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value>(props: PanelChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={panelStyles.row}>
      <Text style={[panelStyles.hint, { minWidth: 92 }]}>{props.label}</Text>
      {Object.entries(props.options).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}
