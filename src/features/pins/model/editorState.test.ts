import { pinSchema } from '../../../domain/records/pin';
import { createEditorState, reduceEditorState } from './editorState';

const HOME_PIN = { lat: 51.5, lng: -0.1, label: 'Home' };
const COORDINATE = { lat: 51.4, lng: -0.2 };

function applyActions(actions, destinationName = 'Office') {
  const pins = { originPin: HOME_PIN, destPin: null, geofenceRadiusM: 150 };
  return actions.reduce(
    reduceEditorState,
    createEditorState({ destinationName, pins }),
  );
}

test.each([
  { lat: 90.1, lng: 0 },
  { lat: 0, lng: -181 },
  { lat: NaN, lng: 0 },
  { lat: 0, lng: Infinity },
])('the coordinate $lat, $lng is refused and the pin stays', coordinate => {
  const state = applyActions([
    { type: 'placePin', role: 'origin', coordinate },
  ]);

  expect(state).toMatchObject({
    error: 'invalidCoordinate',
    pins: { originPin: HOME_PIN },
  });
});

test('a moved pin keeps its label', () => {
  const state = applyActions([
    { type: 'placePin', role: 'origin', coordinate: COORDINATE },
  ]);

  expect(state.pins.originPin).toEqual({ ...COORDINATE, label: 'Home' });
});

test('a destination name of 40 emoji gives a valid pin', () => {
  const state = applyActions(
    [{ type: 'placePin', role: 'destination', coordinate: COORDINATE }],
    '🏢'.repeat(40),
  );

  expect(pinSchema.safeParse(state.pins.destPin).success).toBe(true);
});

test('a late fix does not replace a pin that was placed by hand', () => {
  const state = applyActions([
    { type: 'startLocating', role: 'origin' },
    { type: 'placePin', role: 'origin', coordinate: COORDINATE },
    { type: 'finishLocating', role: 'origin', coordinate: { lat: 1, lng: 1 } },
  ]);

  expect(state.pins.originPin).toMatchObject(COORDINATE);
});

test('a late fix does not restore a removed pin', () => {
  const state = applyActions([
    { type: 'selectRole', role: 'origin' },
    { type: 'startLocating', role: 'origin' },
    { type: 'removePin' },
    { type: 'finishLocating', role: 'origin', coordinate: COORDINATE },
  ]);

  expect(state.pins.originPin).toBeNull();
});
