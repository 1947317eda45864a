import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useAnnouncement } from '../useAnnouncement';
import { useTapThroughGuard } from './useTapThroughGuard';

/** Announces `title`, hides the keyboard and maps Android's back to `onClose`. */
export function useModalBehavior(title: string, onClose: () => void): void {
  useAnnouncement(title);
  useTapThroughGuard();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
