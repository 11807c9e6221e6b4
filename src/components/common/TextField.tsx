import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { AppText } from './AppText';
import { InlineMessage } from './InlineMessage';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';
import { useTextInputAppearance } from './useTextInputAppearance';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** A unit after the value. */
  suffix?: string;
  trailing?: ReactNode;
  /** Shows the length against `maxLength`. */
  hasCounter?: boolean;
  variant?: 'underlined' | 'large' | 'filled';
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  suffix,
  trailing,
  hasCounter = false,
  variant = 'underlined',
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputAppearance = useTextInputAppearance();
  const sheetKeyboardTarget = useSheetKeyboardTarget();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  const restingColor = variant === 'filled' ? colors.raisedSurface : colors.controlStroke;
  const borderColor = error ? colors.red : isFocused ? colors.route : restingColor;

  return (
    <View style={containerStyle}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" style={variant === 'filled' && styles.filledLabel}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          variant === 'filled' ? styles.filledField : styles.underlinedField,
          { borderColor },
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={message}
          {...inputAppearance}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            sheetKeyboardTarget.handleFocus(event);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            sheetKeyboardTarget.handleBlur(event);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant], inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? <AppText variant="caption">{suffix}</AppText> : null}
        {trailing}
      </View>
      {(message || hasCounter) && (
        <View style={styles.footer}>
          {message ? (
            <InlineMessage text={message} tone={error ? 'error' : 'muted'} style={styles.message} />
          ) : null}
          {hasCounter && (
            <AppText variant="caption">{`${inputProps.value?.length ?? 0}/${inputProps.maxLength}`}</AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  filledLabel: { marginBottom: spacing.sm },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  underlinedField: { borderBottomWidth: 1.5 },
  filledField: {
    paddingHorizontal: 14,
    borderRadius: radii.option,
    borderWidth: 1,
    backgroundColor: colors.raisedSurface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
  underlined: { fontFamily: fontFamilies.semiBold, fontSize: 17 },
  large: { fontFamily: fontFamilies.bold, fontSize: 22, letterSpacing: -0.4, minHeight: 52 },
  filled: { fontFamily: fontFamilies.medium, fontSize: 15 },
  multiline: { minHeight: 68, maxHeight: 140, textAlignVertical: 'top' },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  message: { flex: 1 },
}));
