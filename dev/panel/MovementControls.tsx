import { rankNextCommutes } from '../../src/domain/advice/commute';
import type { Pin } from '../../src/domain/records/pin';
import { findActiveTrip } from '../../src/domain/trips/tripState';
import type { Store } from '../../src/store/store';
import type { BrowserPhone } from '../phone/browserPhone';

type PinField = 'originPin' | 'destPin';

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
  async function crossPin(
    field: PinField,
    transition: 'enter' | 'exit',
  ): Promise<void> {
    let pin: Pin | undefined;
    await phone.app.runTask(async runtime => {
      await runtime.refresh();
      pin = findCurrentPin(runtime.store, field);
    });
    if (pin) {
      await phone.crossRegionsAt(pin, transition);
    }
  }
  return (
    <fieldset>
      <legend>Movement</legend>
      <div className="button-row">
        <button onClick={() => crossPin('originPin', 'exit')}>
          Exit origin
        </button>
        <button onClick={() => crossPin('destPin', 'enter')}>
          Enter destination
        </button>
      </div>
    </fieldset>
  );
}
