import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/tokens';
import { Touchable } from '../Touchable';
import { RowLayout, type RowContent } from './RowLayout';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the target is large and has one focus stop. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const prefersReducedMotion = useReducedMotion();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.description}
      onPress={() => onChange(!value)}
    >
      <RowLayout {...content}>
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[
              styles.thumb,
              !prefersReducedMotion && THUMB_TRANSITION,
              { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
            ]}
          />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlInactive,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
  },
}));
