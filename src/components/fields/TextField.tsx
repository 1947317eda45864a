import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { CONTROL_HEIGHT, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputTextStyle } from './useInputTextStyle';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const textStyle = useInputTextStyle();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      style={style}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          textStyle,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input has no outline of its own.
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: SPACING.m, textAlignVertical: 'top' },
});
