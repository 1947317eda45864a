import type { ColorRole } from '../theme/colorRole';
import { createStyles } from '../theme/createStyles';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../theme/tokens';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'accent',
  outline: 'text',
  danger: 'onFill',
  dangerTint: 'danger',
  link: 'accent',
} as const satisfies Record<string, ColorRole>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isCompact?: boolean;
}

/** A labelled action that a parent component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.accentTint },
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  danger: { backgroundColor: colors.dangerFill },
  dangerTint: { backgroundColor: colors.tones.danger.background },
  link: { paddingHorizontal: SPACING.s },
  disabled: { opacity: 0.45 },
}));
