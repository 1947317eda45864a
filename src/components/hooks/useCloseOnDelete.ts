import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOverlays } from '../overlays/overlayState';
import type { useEditorExit } from './useEditorExit';

/** Closes an editor whose record another source deleted, and shows `message`. */
export function useCloseOnDelete(
  isDeleted: boolean,
  message: string,
  { closeWithoutPrompt }: ReturnType<typeof useEditorExit>,
): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { showToast } = useOverlays();
  useEffect(() => {
    if (isDeleted && isFocused) {
      closeWithoutPrompt(() => {
        showToast({ tone: 'info', message });
        navigation.goBack();
      });
    }
  });
}
