import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colorRole';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  color?: ColorRole;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  onPress,
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
