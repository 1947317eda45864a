import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const BLOCK_DURATION_MS = 300;

/** Covers the app and absorbs taps until `onExpire` unmounts it. */
export function TapBlocker({ onExpire }: { onExpire(): void }) {
  useEffect(() => {
    const timeoutId = setTimeout(onExpire, BLOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onExpire]);
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
