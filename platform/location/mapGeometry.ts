import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate } from '../../src/domain/records/pin';

const METERS_PER_DEGREE = 111_320;
const PADDING_FACTOR = 1.5;
/** About 500 m, so that a single marker is shown with its streets. */
const MIN_SPAN_DEGREES = 0.005;
const MAX_LATITUDE = 90;
const MAX_LONGITUDE_SPAN = 359;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

/** Wraps `degrees` into [-180, 180). */
function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

export function isInViewport(
  coordinate: Coordinate,
  viewport: Region,
): boolean {
  const latitudeOffset = coordinate.lat - viewport.latitude;
  const longitudeOffset = wrapLongitude(coordinate.lng - viewport.longitude);
  return (
    Math.abs(latitudeOffset) <= viewport.latitudeDelta / 2 &&
    Math.abs(longitudeOffset) <= viewport.longitudeDelta / 2
  );
}

function measureAxis(values: number[], radiusDegrees: number) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(max - min + 2 * radiusDegrees, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: span * PADDING_FACTOR };
}

/** The viewport that shows a circle of `radiusM` around each coordinate. */
export function fitViewport(
  coordinates: Coordinate[],
  radiusM: number,
): Region | undefined {
  const [first] = coordinates;
  if (!first) {
    return undefined;
  }
  const radiusDegrees = radiusM / METERS_PER_DEGREE;
  const latitude = measureAxis(
    coordinates.map(({ lat }) => lat),
    radiusDegrees,
  );
  // Offsets from the first coordinate stay short across the antimeridian.
  const longitude = measureAxis(
    coordinates.map(({ lng }) => wrapLongitude(lng - first.lng)),
    radiusDegrees / Math.cos((latitude.center * Math.PI) / 180),
  );
  // MapKit throws on a region that extends past a pole or around the globe.
  const maxLatitudeSpan = 2 * (MAX_LATITUDE - Math.abs(latitude.center));
  return {
    latitude: latitude.center,
    longitude: wrapLongitude(first.lng + longitude.center),
    latitudeDelta: Math.min(latitude.span, maxLatitudeSpan),
    longitudeDelta: Math.min(longitude.span, MAX_LONGITUDE_SPAN),
  };
}
