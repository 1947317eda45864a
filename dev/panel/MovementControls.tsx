import { findKey } from 'es-toolkit/object/findKey';
import { useStore } from 'zustand';
import { rankNextCommutes } from '../../src/domain/advice/commute';
import type { PinField } from '../../src/domain/location/regionPlan';
import type { Coordinate, Pin } from '../../src/domain/records/pin';
import { findActiveTrip } from '../../src/domain/trips/tripState';
import type { Store } from '../../src/store/store';
import type { BrowserPhone } from '../phone/browserPhone';
import { SAMPLE_PINS } from '../sampleTrips';
import { Select } from './controls';

const POSITIONS: Record<string, Coordinate | null> = {
  'At home': SAMPLE_PINS.originPin,
  'At work': SAMPLE_PINS.destPin,
  'No fix': null,
  Impossible: { lat: 91, lng: 0 },
};

/** The pin of the active trip, or else of the soonest commute that has one. */
function findCurrentPin(store: Store, field: PinField): Pin | undefined {
  const { digests, timeSettings } = store.getState();
  const destinations = rankNextCommutes(
    digests,
    store.services.clock.now(),
    timeSettings.timeZone,
  )
    .map(commute => commute.destination)
    .filter(destination => destination[field]);
  const activeId = findActiveTrip(digests)?.destinationId;
  const destination =
    destinations.find(({ id }) => id === activeId) ?? destinations[0];
  return destination?.[field] ?? undefined;
}

export function MovementControls({ phone }: { phone: BrowserPhone }) {
  const position = useStore(phone.location.state, state => state.position);
  const positionName = findKey(
    POSITIONS,
    other => other?.lat === position?.lat,
  );

  async function crossPin(
    field: PinField,
    transition: 'enter' | 'exit',
  ): Promise<void> {
    const pin = await phone.app.runTask(async runtime => {
      await runtime.refresh();
      return findCurrentPin(runtime.store, field);
    });
    if (pin) {
      await phone.crossRegionsAt(pin, transition);
    }
  }
  return (
    <fieldset>
      <legend>Movement</legend>
      <Select
        label="Device position"
        options={Object.keys(POSITIONS).map(name => [name, name] as const)}
        value={positionName ?? ''}
        onChange={name =>
          phone.location.state.setState({ position: POSITIONS[name] ?? null })
        }
      />
      <div className="button-row">
        <button onClick={() => crossPin('originPin', 'exit')}>
          Exit origin
        </button>
        <button onClick={() => crossPin('destPin', 'enter')}>
          Enter destination
        </button>
      </div>
      <p className="hint">
        Turn on detection in the app first. A crossing repeated within 10 min is
        ignored, so move the clock between tries.
      </p>
    </fieldset>
  );
}
