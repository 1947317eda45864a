import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, MOTION } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: MOTION.pressMs,
} as const;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 48-point target and a pressed state. */
export function Touchable({ style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const prefersReducedMotion = useReducedMotion();
  const scale = isPressed && !prefersReducedMotion ? MOTION.pressScale : 1;
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.target,
        style,
        isPressed && styles.pressed,
        PRESS_TRANSITION,
        { transform: [{ scale }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.8 },
});
