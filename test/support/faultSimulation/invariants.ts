import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { DEFAULT_ACCOUNT_ID } from '../../../dev/standIns/conditions';
import {
  getDurationMinutes,
  isClosedTrip,
} from '../../../src/domain/records/trip';
import { decodeRecords } from '../../../src/domain/sync/syncRecord';
import { toLocalDateTime } from '../../../src/domain/time/timeZone';
import { selectRecentTrips } from '../../../src/domain/trips/recentTrips';
import { buildWidgetSnapshot } from '../../../src/domain/widget/snapshotBuilder';
import { selectRegionPlan } from '../../../src/store/location/detectionSelectors';
import { planNotifications } from '../../../src/store/notifications/notificationPlan';

const haveSameItems = (left, right) =>
  isEqual(sortBy(left, ['id']), sortBy(right, ['id']));

/** Predicates over the phone after one step and the restart that follows it. */
export const INVARIANTS = {
  'an acknowledged change is stored': ({ expectations, trips, state }) =>
    expectations.every(isSatisfied => isSatisfied(trips, state)),

  'no other trip is lost or altered': ({ unaffectedTrips, trips }) =>
    unaffectedTrips.every(previous =>
      trips.some(
        ({ id, departAt, arriveAt }) =>
          id === previous.id &&
          departAt === previous.departAt &&
          arriveAt === (previous.arriveAt ?? arriveAt),
      ),
    ),

  'no trip is doubled': ({ trips }) =>
    new Set(trips.map(trip => trip.departAt)).size === trips.length,

  'every closed trip lasts 1 to 300 min': ({ trips }) =>
    trips
      .filter(isClosedTrip)
      .map(getDurationMinutes)
      .every(minutes => minutes >= 1 && minutes <= 300),

  'no document is corrupt': ({ state }) => state.quarantineCount === 0,

  'the index matches the trips': ({ trips, state }) =>
    state.digests.every(({ destination, tripCount, recentTrips }) => {
      const ownTrips = trips.filter(
        trip => trip.destinationId === destination.id,
      );
      return (
        tripCount === ownTrips.filter(isClosedTrip).length &&
        isEqual(recentTrips, selectRecentTrips(destination, ownTrips))
      );
    }),

  'reminders match the state': ({ phone, state }) => {
    const now = phone.clock.now();
    const { pending } = phone.notifier.state.getState();
    const plan = planNotifications(state, now).filter(
      ({ fireAt }) => fireAt > now,
    );
    const isSame = (left, right) =>
      left.id === right.id &&
      left.fireAt === right.fireAt &&
      isEqual(left.content, right.content);
    const wasDelivered = ({ id }) =>
      phone.notifier.deliveryLog.some(delivery => delivery.id === id);
    return (
      pending.every(notification =>
        plan.some(item => isSame(item, notification)),
      ) &&
      plan.every(
        item =>
          wasDelivered(item) ||
          pending.some(notification => isSame(item, notification)),
      )
    );
  },

  'regions match the state': ({ phone: { regionMonitor }, state }) =>
    haveSameItems(
      regionMonitor.state.getState().regions,
      selectRegionPlan(state, regionMonitor.maxRegionCount).regions,
    ),

  'the widget matches the state': ({
    phone,
    state: { digests, timeSettings },
  }) => {
    const today = toLocalDateTime(
      phone.clock.now(),
      timeSettings.timeZone,
    ).date;
    const snapshot = buildWidgetSnapshot(
      { digests, timeSettings, followsNextCommute: false },
      today,
    );
    return isEqual(phone.widgetHost.state.getState(), {
      snapshot,
      requests: [],
    });
  },

  'the sync store matches the state': ({ cloud, trips }) =>
    haveSameItems(
      decodeRecords(cloud.listRecords(DEFAULT_ACCOUNT_ID)).trips.filter(
        trip => !trip.deleted,
      ),
      trips,
    ),
};
