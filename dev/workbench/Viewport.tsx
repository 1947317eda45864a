import { useMemo, type PropsWithChildren } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const VIEWPORT_STYLE = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
} as const;

export interface ViewportProps {
  width: number;
  height: number;
  insets?: EdgeInsets;
}

/** A screen-sized box that provides the safe-area contexts of a phone. */
export function Viewport({
  width,
  height,
  insets = NO_INSETS,
  children,
}: PropsWithChildren<ViewportProps>) {
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <div style={{ ...VIEWPORT_STYLE, width, height }}>{children}</div>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
