import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';

interface ScrollBodyProps {
  gap?: number;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({
  gap = SPACING.m,
  ref,
  children,
}: PropsWithChildren<ScrollBodyProps>) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.l);
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.m },
});
