import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useOverlays } from './overlayState';

/**
 * `BottomSheetBackdrop` only draws: on react-native-web it lets taps through.
 * Hidden from screen readers, which use the Close button.
 */
export function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const isOpen = useStore(
    useOverlays().state,
    state => state.openSheetCount > 0,
  );
  return (
    <>
      {' '}
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        accessibilityHint={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior="none"
        style={[style, styles.backdrop]}
      />
      {isOpen && (
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPress={() => close()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.sheetBackdrop },
  background: {
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.s,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.lineStrong,
  },
}));
