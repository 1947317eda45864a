import { truncate } from 'es-toolkit/compat';
import type { MapMarker } from '../../../../src/services/pinMap';
import type { Point } from './camera';
import { useDragGesture } from './useDragGesture';

/** A teardrop whose tip is at the origin. */
const PIN_PATH = 'M0 0C-4-9-14-15-14-26a14 14 0 0 1 28 0C14-15 4-9 0 0Z';
const MAX_LABEL_LENGTH = 16;

interface DrawnMarkerProps {
  marker: MapMarker;
  pixel: Point;
  radiusPx: number;
  onDragEnd(pixel: Point): void;
}

export function DrawnMarker({
  marker: { role, label, color },
  pixel,
  radiusPx,
  onDragEnd,
}: DrawnMarkerProps) {
  const { offset, handlers } = useDragGesture({
    onDragEnd: ({ x, y }) => onDragEnd({ x: pixel.x + x, y: pixel.y + y }),
  });
  return (
    <g transform={`translate(${pixel.x + offset.x} ${pixel.y + offset.y})`}>
      <circle
        r={radiusPx}
        fill={color}
        fillOpacity={0.18}
        stroke={color}
        strokeWidth={1.5}
      />
      <text aria-hidden y={Math.min(radiusPx, 14) + 15}>
        {truncate(label, { length: MAX_LABEL_LENGTH, omission: '…' })}
      </text>
      <g
        role="img"
        aria-label={`${label}, ${role} pin`}
        className="drawn-map-pin"
        {...handlers}
      >
        <path d={PIN_PATH} fill={color} stroke="white" strokeWidth={2} />
        <circle cy={-26} r={5} fill="white" />
      </g>
    </g>
  );
}
