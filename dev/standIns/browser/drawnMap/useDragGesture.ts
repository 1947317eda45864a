import { useEffect, useRef, useState, type PointerEvent } from 'react';
import type { Point } from './camera';

const LONG_PRESS_DELAY_MS = 450;
const DRAG_THRESHOLD_PX = 5;
const ZERO_OFFSET: Point = { x: 0, y: 0 };

interface DragCallbacks {
  onDragEnd(offset: Point): void;
  /** `pixel` is relative to the element that has the handlers. */
  onLongPress?(pixel: Point): void;
}

/** Returns pointer handlers and the offset of the drag in progress. */
export function useDragGesture({ onDragEnd, onLongPress }: DragCallbacks) {
  const [offset, setOffset] = useState(ZERO_OFFSET);
  const gesture = useRef<{ start: Point; offset: Point | null }>(null);
  const timeoutId = useRef<number>(undefined);
  useEffect(() => () => window.clearTimeout(timeoutId.current), []);

  function resetGesture(): void {
    window.clearTimeout(timeoutId.current);
    gesture.current = null;
    setOffset(ZERO_OFFSET);
  }

  const handlers = {
    onPointerDown(event: PointerEvent) {
      const { clientX: x, clientY: y, currentTarget } = event;
      currentTarget.setPointerCapture(event.pointerId);
      resetGesture();
      gesture.current = { start: { x, y }, offset: null };
      if (onLongPress) {
        const { left, top } = currentTarget.getBoundingClientRect();
        timeoutId.current = window.setTimeout(() => {
          resetGesture();
          onLongPress({ x: x - left, y: y - top });
        }, LONG_PRESS_DELAY_MS);
      }
    },
    onPointerMove({ clientX, clientY }: PointerEvent) {
      if (!gesture.current) {
        return;
      }
      const x = clientX - gesture.current.start.x;
      const y = clientY - gesture.current.start.y;
      if (gesture.current.offset || Math.hypot(x, y) > DRAG_THRESHOLD_PX) {
        window.clearTimeout(timeoutId.current);
        gesture.current.offset = { x, y };
        setOffset({ x, y });
      }
    },
    onPointerUp() {
      const finalOffset = gesture.current?.offset;
      resetGesture();
      if (finalOffset) {
        onDragEnd(finalOffset);
      }
    },
    onPointerCancel: resetGesture,
  };
  return { offset, handlers };
}
