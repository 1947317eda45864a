import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

/**
 * The web navigator gives a covered screen no layout, so FlashList would
 * measure every row as zero, render them all and lose its scroll position.
 * A hidden `Activity` suspends that measuring. Native screens keep their layout.
 */
export function PreserveListLayout({ children }: PropsWithChildren) {
  const hasLayout = useIsFocused() || Platform.OS !== 'web';
  return (
    <Activity mode={hasLayout ? 'visible' : 'hidden'}>{children}</Activity>
  );
}
