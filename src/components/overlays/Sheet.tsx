import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { MOTION, SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useOverlays } from './overlayState';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { useModalBehavior } from './useModalBehavior';

const MAX_HEIGHT_RATIO = 0.85;
const ANIMATION_CONFIG = { duration: MOTION.entranceMs };

interface SheetProps {
  title: string;
  onClose(): void;
}

/** Opens when mounted and closes when unmounted. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const { state } = useOverlays();
  const { height } = useSafeAreaFrame();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.ml;
  useModalBehavior(title, onClose);

  useEffect(() => {
    modalRef.current?.present();
    state.setState(({ openSheetCount }) => ({
      openSheetCount: openSheetCount + 1,
    }));
    return () =>
      state.setState(({ openSheetCount }) => ({
        openSheetCount: openSheetCount - 1,
      }));
  }, [state]);

  function handleDismiss(): void {
    // The exit animation after an unmount also ends with `onDismiss`.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      stackBehavior="push"
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          <View style={styles.header}>
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon={faXmark}
              label="Close"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.ml, gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.s,
  },
  title: { flex: 1 },
});
