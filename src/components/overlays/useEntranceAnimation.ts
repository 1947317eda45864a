import { useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

const ENTRANCE_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: MOTION.dialogStartScale }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: MOTION.entranceMs,
};

/** A style for an `Animated.View`, or null when motion is reduced. */
export function useEntranceAnimation() {
  return useReducedMotion() ? null : ENTRANCE_ANIMATION;
}
