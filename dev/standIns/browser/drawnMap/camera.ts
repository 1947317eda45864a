import { clamp } from 'es-toolkit/math/clamp';
import type { Coordinate } from '../../../../src/domain/records/pin';
import { DEFAULT_POSITION } from '../../simulatedLocation';

const METERS_PER_LAT_DEGREE = 111_195;
const METERS_PER_LNG_DEGREE =
  METERS_PER_LAT_DEGREE * Math.cos((DEFAULT_POSITION.lat * Math.PI) / 180);
const MIN_METERS_PER_PIXEL = 1;
const MAX_METERS_PER_PIXEL = 400;
const DEFAULT_METERS_PER_PIXEL = 12;
const FIT_PADDING_PX = 72;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** World points are meters east and south of `DEFAULT_POSITION`. */
export interface Camera {
  center: Point;
  metersPerPixel: number;
}

const DEFAULT_CAMERA: Camera = {
  center: { x: 0, y: 0 },
  metersPerPixel: DEFAULT_METERS_PER_PIXEL,
};

/** An equirectangular projection, which is accurate enough within one city. */
export function toWorldPoint({ lat, lng }: Coordinate): Point {
  return {
    x: (lng - DEFAULT_POSITION.lng) * METERS_PER_LNG_DEGREE,
    y: (DEFAULT_POSITION.lat - lat) * METERS_PER_LAT_DEGREE,
  };
}

export function toPixel(point: Point, camera: Camera, size: Size): Point {
  return {
    x: (point.x - camera.center.x) / camera.metersPerPixel + size.width / 2,
    y: (point.y - camera.center.y) / camera.metersPerPixel + size.height / 2,
  };
}

export function toCoordinate(
  pixel: Point,
  { center, metersPerPixel }: Camera,
  size: Size,
): Coordinate {
  const x = center.x + (pixel.x - size.width / 2) * metersPerPixel;
  const y = center.y + (pixel.y - size.height / 2) * metersPerPixel;
  return {
    lat: DEFAULT_POSITION.lat - y / METERS_PER_LAT_DEGREE,
    lng: DEFAULT_POSITION.lng + x / METERS_PER_LNG_DEGREE,
  };
}

export function panCamera(camera: Camera, offsetPx: Point): Camera {
  const { center, metersPerPixel } = camera;
  return {
    metersPerPixel,
    center: {
      x: center.x - offsetPx.x * metersPerPixel,
      y: center.y - offsetPx.y * metersPerPixel,
    },
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const metersPerPixel = clamp(
    camera.metersPerPixel / factor,
    MIN_METERS_PER_PIXEL,
    MAX_METERS_PER_PIXEL,
  );
  return { ...camera, metersPerPixel };
}

function fitAxis(values: number[], lengthPx: number) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const availablePx = Math.max(lengthPx - 2 * FIT_PADDING_PX, FIT_PADDING_PX);
  return { center: (min + max) / 2, metersPerPixel: (max - min) / availablePx };
}

export function fitCamera(coordinates: Coordinate[], size: Size): Camera {
  if (coordinates.length === 0) {
    return DEFAULT_CAMERA;
  }
  const points = coordinates.map(toWorldPoint);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const horizontal = fitAxis(xValues, size.width);
  const vertical = fitAxis(yValues, size.height);
  return {
    center: { x: horizontal.center, y: vertical.center },
    metersPerPixel: clamp(
      Math.max(horizontal.metersPerPixel, vertical.metersPerPixel),
      DEFAULT_METERS_PER_PIXEL,
      MAX_METERS_PER_PIXEL,
    ),
  };
}

export function isInView(
  coordinate: Coordinate,
  camera: Camera,
  size: Size,
): boolean {
  const { x, y } = toPixel(toWorldPoint(coordinate), camera, size);
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
}
