import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Numeral } from '../common/Numeral';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One invisible input lies over the cells, so that paste and autofill work as in any field. */
export function CodeInput({ label, value, onChange, hasError }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const isActive = isFocused && index === value.length;
            return (
              <View
                key={index}
                style={[styles.cell, hasError && styles.errorCell, isActive && styles.activeCell]}
              >
                {isActive && <View style={styles.caret} />}
                {index < value.length && <Numeral value={value[index]} size={24} />}
              </View>
            );
          })}
        </View>
        <TextInput
          autoFocus
          caretHidden
          accessibilityLabel={label}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          value={value}
          // No maxLength: it would cut a pasted "123 456" before the space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.option,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  errorCell: { borderColor: colors.red },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.selectedSurface },
  caret: { width: 2, height: 26, backgroundColor: colors.accent },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
