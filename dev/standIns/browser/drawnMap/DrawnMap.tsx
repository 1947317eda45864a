import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { PinMapProps } from '../../../../src/services/pinMap';
import {
  fitCamera,
  isInView,
  panCamera,
  toCoordinate,
  toPixel,
  toWorldPoint,
  zoomCamera,
  type Size,
} from './camera';
import { drawCity } from './drawCity';
import './drawnMap.css';
import { DrawnMarker } from './DrawnMarker';
import { useDragGesture } from './useDragGesture';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

function MapContent({
  markers,
  radiusM,
  colorScheme,
  size,
  onLongPress,
  onMarkerDragEnd,
}: PinMapProps & { size: Size }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const previousMarkersRef = useRef(markers);
  const [baseCamera, setBaseCamera] = useState(() => fitCamera(markers, size));
  const pan = useDragGesture({
    onDragEnd: offset => setBaseCamera(panCamera(baseCamera, offset)),
    onLongPress: pixel => onLongPress(toCoordinate(pixel, baseCamera, size)),
  });
  const camera = panCamera(baseCamera, pan.offset);
  const zoomMap = (factor: number) =>
    setBaseCamera(current => zoomCamera(current, factor));

  useEffect(() => {
    const movedMarkers = differenceBy(
      markers,
      previousMarkersRef.current,
      ({ lat, lng }) => `${lat},${lng}`,
    );
    previousMarkersRef.current = markers;
    if (movedMarkers.some(marker => !isInView(marker, baseCamera, size))) {
      setBaseCamera(fitCamera(markers, size));
    }
  }, [markers, baseCamera, size]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) {
      context.resetTransform();
      context.scale(window.devicePixelRatio, window.devicePixelRatio);
      drawCity({ context, camera, size }, colorScheme);
    }
  });

  return (
    <>
      <canvas
        ref={canvasRef}
        width={size.width * window.devicePixelRatio}
        height={size.height * window.devicePixelRatio}
        onWheel={({ deltaY }) =>
          zoomMap(2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL))
        }
        {...pan.handlers}
      />
      <svg>
        {markers.map(marker => (
          <DrawnMarker
            key={marker.role}
            marker={marker}
            pixel={toPixel(toWorldPoint(marker), camera, size)}
            radiusPx={radiusM / camera.metersPerPixel}
            onDragEnd={pixel =>
              onMarkerDragEnd(marker.role, toCoordinate(pixel, camera, size))
            }
          />
        ))}
      </svg>
      <div className="drawn-map-zoom">
        <button aria-label="Zoom in" onClick={() => zoomMap(2)}>
          +
        </button>
        <button aria-label="Zoom out" onClick={() => zoomMap(1 / 2)}>
          −
        </button>
      </div>
    </>
  );
}

/** Stands in for the platform map. It is drawn in code and needs no network. */
export function DrawnMap(props: PinMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size | null>(null);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry && entry.contentRect.width > 0) {
        setSize(entry.contentRect);
      }
    });
    if (containerRef.current) {
      observer.observe(containerRef.current);
    }
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label="Map"
      className="drawn-map"
      data-scheme={props.colorScheme}
    >
      {size && <MapContent {...props} size={size} />}
    </div>
  );
}
