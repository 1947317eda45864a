import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog } from './Dialog';
import { createOverlays, OverlaysContext } from './overlayState';
import { TapBlocker } from './TapBlocker';
import { ToastHost } from './ToastHost';

/** Hides `children` from screen readers while an overlay covers them. */
function Layer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Stacks, from the bottom: the screens, sheets, the toast and dialogs. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlays] = useState(createOverlays);
  const { dialogs, toast, openSheetCount, tapBlockId } = useStore(
    overlays.state,
  );
  const [dialog] = dialogs;
  return (
    <OverlaysContext value={overlays}>
      <Layer isCovered={dialog !== undefined}>
        <BottomSheetModalProvider>
          <Layer isCovered={openSheetCount > 0}>{children}</Layer>
        </BottomSheetModalProvider>
        {toast && (
          <ToastHost key={toast.id} {...toast} onHide={overlays.hideToast} />
        )}
      </Layer>
      {dialog && (
        <Dialog key={dialog.id} {...dialog} onResolve={dialog.resolve} />
      )}
      {tapBlockId !== null && (
        <TapBlocker key={tapBlockId} onExpire={overlays.unblockTaps} />
      )}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
