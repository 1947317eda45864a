import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface FieldProps extends FieldMessageProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
}

/** An outlined field with its label set into the border. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  style,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const styles = useStyles();
  const validColor = isFocused ? 'accent' : 'textLabel';
  return (
    <View style={style}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {/* The input carries `label` as its accessible name. */}
        <View aria-hidden style={styles.label}>
          <Text variant="caption" color={error ? 'danger' : validColor}>
            {label}
          </Text>
        </View>
        {children}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, textScale }) => {
  const labelOverhang = 9 * Math.min(textScale, 2);
  return {
    frame: {
      marginTop: labelOverhang,
      borderRadius: RADIUS.field,
      borderWidth: 1.5,
      borderColor: colors.lineStrong,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.tones.danger.foreground },
    // In the layout flow, so that a label that wraps makes the frame taller.
    label: {
      alignSelf: 'flex-start',
      maxWidth: '90%',
      marginVertical: -labelOverhang,
      marginLeft: SPACING.sm,
      paddingHorizontal: SPACING.xs,
      backgroundColor: colors.card,
      pointerEvents: 'none',
    },
  };
});
