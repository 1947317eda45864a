import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { resolveColor, type ColorRole } from '../theme/colorRole';
import { useTheme } from '../theme/theme';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ icon, size = 18, color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={icon}
        size={size}
        color={resolveColor(colors, color)}
      />
    </View>
  );
}
