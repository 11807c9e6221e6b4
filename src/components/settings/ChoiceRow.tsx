import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { IconName } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A menu row that shows a setting and opens a sheet with its options. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={getOptionLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View role="radiogroup" accessibilityLabel={label} style={styles.options}>
          {options.map((option) => (
            <OptionRow
              key={option}
              title={getOptionLabel(option)}
              isSelected={option === value}
              onPress={() => {
                onChange(option);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
