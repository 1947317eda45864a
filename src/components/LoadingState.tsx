import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden color={colors.accent} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
