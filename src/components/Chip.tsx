import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel,
  role,
  isSelected,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'onFill' : 'textLabel'}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));
