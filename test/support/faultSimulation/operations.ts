import { createRecordBuilders } from '../../../dev/recordBuilders';
import { DEFAULT_ACCOUNT_ID } from '../../../dev/standIns/conditions';
import { NOTIFICATION_CATEGORY_ACTIONS } from '../../../src/domain/notifications/plannedNotification';
import { createRecordId } from '../../../src/domain/records/recordId';
import { encodeTrip } from '../../../src/domain/sync/syncRecord';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  deleteDestination,
  updateDestination,
} from '../../../src/store/actions/destinationActions';
import {
  recordArrival,
  recordDeparture,
} from '../../../src/store/actions/recordingActions';
import {
  addPastTrip,
  deleteTrip,
  updateTrip,
} from '../../../src/store/actions/tripActions';
import { previewImport } from '../../../src/store/transfer/importPreview';
import { importTrips } from '../../../src/store/transfer/importTrips';
import { undoImport } from '../../../src/store/transfer/undoImport';
import { GYM_PIN, HOME_PIN, OFFICE_PIN } from '../pinnedDestinations';

const { buildTrip } = createRecordBuilders();

function chooseDestination({ phone, choose }) {
  return choose(phone.getState().digests).destination;
}

/** Each call gives a departure that no other trip of the run has. */
function createPastTripFields(step) {
  const departAt = Date.UTC(2026, 5, 1, 8) - step.getNextSerial() * DAY_MS;
  return {
    destinationId: chooseDestination(step).id,
    departAt,
    arriveAt: departAt + step.choose([20, 35, 50]) * MINUTE_MS,
    note: '',
    excluded: false,
  };
}

/**
 * Each operation calls `step.allowChanges` before it may alter or remove
 * existing trips, and `step.expectResult` once the app has acknowledged it.
 */
export const OPERATIONS = {
  async tapLeave(step) {
    const input = {
      destinationId: chooseDestination(step).id,
      departAt: step.phone.clock.now(),
      source: 'manual',
    };
    const { outcome } = await step.phone.runAction(transaction =>
      recordDeparture(transaction, input),
    );
    if (outcome === 'opened') {
      step.expectTrip({ departAt: input.departAt });
    }
  },

  async tapArrive(step) {
    const arriveAt = step.phone.clock.now();
    const { outcome } = await step.phone.runAction(transaction =>
      recordArrival(transaction, arriveAt),
    );
    if (outcome === 'closed') {
      step.expectTrip({ arriveAt });
    }
  },

  async addPastTrip(step) {
    const fields = createPastTripFields(step);
    await step.phone.runAction(transaction => addPastTrip(transaction, fields));
    step.expectTrip(fields);
  },

  async editTrip(step) {
    const trip = step.choose(step.trips);
    if (trip) {
      const fields = createPastTripFields(step);
      step.allowChanges(({ id }) => id === trip.id);
      await step.phone.runAction(transaction =>
        updateTrip(transaction, trip.id, fields),
      );
      step.expectTrip({ id: trip.id, ...fields });
    }
  },

  async deleteTrip(step) {
    const trip = step.choose(step.trips);
    if (trip) {
      const isTarget = ({ id }) => id === trip.id;
      step.allowChanges(isTarget);
      await step.phone.runAction(transaction =>
        deleteTrip(transaction, trip.id),
      );
      step.expectResult(trips => !trips.some(isTarget));
    }
  },

  async editDestination(step) {
    const { id } = chooseDestination(step);
    const patch = {
      targetArrival: step.choose(['00:15', '09:00', '18:00']),
      reminderOn: step.choose([true, true, false]),
    };
    await step.phone.runAction(transaction =>
      updateDestination(transaction, id, patch),
    );
    step.expectResult((_trips, { digests }) =>
      digests.some(
        ({ destination }) =>
          destination.id === id &&
          destination.targetArrival === patch.targetArrival,
      ),
    );
  },

  async deleteDestination(step) {
    if (step.phone.getState().digests.length > 1) {
      const { id } = chooseDestination(step);
      const isTarget = trip => trip.destinationId === id;
      step.allowChanges(isTarget);
      await step.phone.runAction(transaction =>
        deleteDestination(transaction, id),
      );
      step.expectResult(trips => !trips.some(isTarget));
    }
  },

  async tapWidget(step) {
    const { phone } = step;
    const tappedAt = phone.clock.now();
    const kind = step.choose(['depart', 'arrive']);
    // A Leave and an Arrive under 60 s apart are both dropped.
    step.allowChanges(
      trip =>
        kind === 'arrive' &&
        trip.status === 'open' &&
        tappedAt - trip.departAt < MINUTE_MS,
    );
    step.expectResult((trips, { local }) => {
      const recorded = trips.filter(trip =>
        [trip.departAt, trip.arriveAt].includes(tappedAt),
      );
      const logged = local.activity.entries.filter(
        entry => entry.at === tappedAt,
      );
      return recorded.length + logged.length === 1;
    });
    phone.widgetHost.enqueueRequest(kind, chooseDestination(step).id);
  },

  async pressNotificationAction({ phone, choose }) {
    const notification = choose(phone.notifier.state.getState().delivered);
    if (notification) {
      const action = choose(
        NOTIFICATION_CATEGORY_ACTIONS[notification.content.category],
      );
      await phone.pressNotificationAction(notification.id, action);
    }
  },

  async crossRegionAndAnswer(step) {
    await step.phone.crossRegionsAt(
      step.choose([HOME_PIN, OFFICE_PIN, GYM_PIN]),
      step.choose(['enter', 'exit']),
    );
    await OPERATIONS.pressNotificationAction(step);
  },

  async receiveSyncedTrip(step) {
    const fields = createPastTripFields(step);
    const id = createRecordId(
      fields.departAt,
      step.phone.services.getRandomBytes(16),
    );
    step.expectTrip(fields);
    step.cloud.saveRecords(
      [encodeTrip(buildTrip(fields.departAt, 1, { id, ...fields }))],
      DEFAULT_ACCOUNT_ID,
    );
  },

  async importFile(step) {
    const { store } = step.phone.getRuntime();
    const rows = [createPastTripFields(step), createPastTripFields(step)];
    const lines = rows.map(
      ({ departAt }) => `${new Date(departAt).toISOString()},25`,
    );
    const { trips } = await previewImport(
      store,
      ['departed,minutes', ...lines].join('\n'),
      null,
    );
    await importTrips(store, {
      fileName: 'trips.csv',
      trips,
      choice: { destinationId: rows[0].destinationId },
    });
    rows.forEach(({ departAt }) => step.expectTrip({ departAt }));
  },

  async undoImport(step) {
    const entry = step.phone.getState().local.imports.history.at(-1);
    if (entry) {
      const isTarget = trip =>
        trip.importedAt === entry.importedAt && trip.source !== 'edited';
      step.allowChanges(isTarget);
      await undoImport(step.phone.getRuntime().store, entry.importedAt);
      step.expectResult(trips => !trips.some(isTarget));
    }
  },
};
