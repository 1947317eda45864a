import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useOverlays } from '../../../components/overlays/overlayState';
import { SPACING } from '../../../theme/tokens';

/**
 * `handleLayout` observes the notice list, a direct child of `scrollRef`. It
 * scrolls to a new notice, which a small phone would leave off the screen.
 */
export function useNoticeLayout() {
  const scrollRef = useRef<ScrollView>(null);
  const previousHeight = useRef(0);
  const { blockTaps } = useOverlays();
  const prefersReducedMotion = useReducedMotion();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { y, height } = nativeEvent.layout;
    if (height > previousHeight.current) {
      scrollRef.current?.scrollTo({
        y: y - SPACING.m,
        animated: !prefersReducedMotion,
      });
    }
    // Removing a notice moves other controls to where its buttons were.
    if (height < previousHeight.current) {
      blockTaps();
    }
    previousHeight.current = height;
  }

  return { scrollRef, handleLayout };
}
