import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * FlashList binds `onLayout` to a row index and throws for one that no longer
 * exists. A layout event can arrive after a deletion, so it goes to the current
 * handler, or to none once the cell is unmounted.
 */
export function HistoryCell({
  onLayout,
  ...props
}: ComponentProps<typeof View>) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => handlerRef.current?.(event)} />;
}
