export type HapticFeedback = 'leave' | 'arrive';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
