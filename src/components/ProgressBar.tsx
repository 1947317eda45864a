import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export interface Progress {
  label: string;
  /** A whole number from 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: Progress) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color="textSecondary" style={styles.percent}>
          {percent}%
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.s, paddingVertical: SPACING.m },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
  percent: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.line },
  fill: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
