import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import type { PinMapProps } from '../../src/services/pinMap';
import {
  fitViewport,
  isInViewport,
  toCoordinate,
  toLatLng,
} from './mapGeometry';

/** Appended to a six-digit hex color: 15% opacity. */
const CIRCLE_FILL_ALPHA = '26';
const CIRCLE_STROKE_WIDTH = 1.5;

export function PinMap({
  markers,
  radiusM,
  colorScheme,
  onLongPress,
  onMarkerDragEnd,
}: PinMapProps) {
  const mapRef = useRef<MapView>(null);
  const [initialViewport] = useState(() => fitViewport(markers, radiusM));
  const viewportRef = useRef(initialViewport);
  const previousMarkersRef = useRef(markers);

  useEffect(() => {
    const previousMarkers = previousMarkersRef.current;
    previousMarkersRef.current = markers;
    const viewport = viewportRef.current;
    const hasMovedOutOfView = differenceBy(
      markers,
      previousMarkers,
      ({ lat, lng }) => `${lat},${lng}`,
    ).some(marker => !viewport || !isInViewport(marker, viewport));
    const fittedViewport = fitViewport(markers, radiusM);
    // Without markers the map shows a continent, so the first one zooms in.
    if (fittedViewport && (hasMovedOutOfView || previousMarkers.length === 0)) {
      mapRef.current?.animateToRegion(fittedViewport);
    }
  }, [markers, radiusM]);

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      initialRegion={initialViewport}
      userInterfaceStyle={colorScheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={viewport => {
        viewportRef.current = viewport;
      }}
      onLongPress={({ nativeEvent }) =>
        onLongPress(toCoordinate(nativeEvent.coordinate))
      }
    >
      {markers.map(marker => (
        <Circle
          key={marker.role}
          center={toLatLng(marker)}
          radius={radiusM}
          fillColor={`${marker.color}${CIRCLE_FILL_ALPHA}`}
          strokeColor={marker.color}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      ))}
      {markers.map(marker => (
        <Marker
          key={marker.role}
          draggable
          coordinate={toLatLng(marker)}
          title={marker.label}
          pinColor={marker.color}
          onDragEnd={({ nativeEvent }) =>
            onMarkerDragEnd(marker.role, toCoordinate(nativeEvent.coordinate))
          }
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
