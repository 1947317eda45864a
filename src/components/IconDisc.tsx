import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Icon, type IconDefinition } from './Icon';

interface IconDiscProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'info', size = 56 }: IconDiscProps) {
  const backgroundColor = useTheme().colors.tones[tone].background;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
