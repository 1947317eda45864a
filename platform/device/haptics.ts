import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../../src/services/haptics';

const FEEDBACK_TYPES = {
  leave: 'impactMedium',
  arrive: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  playFeedback: feedback => HapticFeedback.trigger(FEEDBACK_TYPES[feedback]),
};
