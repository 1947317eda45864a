import fc from 'fast-check';
import { fitViewport, isInViewport } from './mapGeometry';

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('no coordinates give no viewport', () => {
  expect(fitViewport([], 150)).toBeUndefined();
});

test('a fitted viewport contains both coordinates', () => {
  fc.assert(
    fc.property(
      coordinateArbitrary,
      coordinateArbitrary,
      (origin, destination) => {
        const viewport = fitViewport([origin, destination], 150);
        expect(isInViewport(origin, viewport)).toBe(true);
        expect(isInViewport(destination, viewport)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test('a fitted viewport contains the radius circle', () => {
  const viewport = fitViewport([{ lat: 60, lng: 10 }], 1000);
  expect(isInViewport({ lat: 60.009, lng: 10.018 }, viewport)).toBe(true);
});

test('a distant coordinate is outside a fitted viewport', () => {
  const viewport = fitViewport([{ lat: 60, lng: 10 }], 150);
  expect(isInViewport({ lat: 60, lng: 10.1 }, viewport)).toBe(false);
});

test('coordinates across the antimeridian get a narrow viewport', () => {
  const coordinates = [
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.9 },
  ];
  expect(fitViewport(coordinates, 150).longitudeDelta).toBeLessThan(1);
});

test('a viewport ends at the pole', () => {
  const coordinates = [
    { lat: 89, lng: 0 },
    { lat: 10, lng: 0 },
  ];
  const { latitude, latitudeDelta } = fitViewport(coordinates, 150);
  expect(latitude + latitudeDelta / 2).toBe(90);
});
