import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = useTheme().colors.tones[tone].background;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.s,
    paddingVertical: 3,
    borderRadius: RADIUS.s,
  },
});
