import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createFixedTimeZone } from '../../../src/domain/time/timeZone';
import { HOUR_MS } from '../../../src/domain/time/units';
import { createAndroidWidgetHost } from './widgetHost';

const DESTINATION_ID = '00000000-0000-4000-8000-000000000001';
const TAP_AT = Date.parse('2027-01-11T07:58Z');
const MIDNIGHT = Date.parse('2027-01-12T00:00Z');

const entry = {
  kind: 'suggestion',
  destinationId: DESTINATION_ID,
  title: 'Office',
  headline: '08:20',
  details: [],
  notificationIds: [],
};
const snapshot = {
  version: 1,
  entries: [
    { ...entry, caption: 'Leave tomorrow at', startsAt: 0, resumesAt: 0 },
    { ...entry, caption: 'Leave at', startsAt: MIDNIGHT, resumesAt: MIDNIGHT },
  ],
  activeTrip: null,
  tripTimeoutMs: 5 * HOUR_MS,
};
const departRequest = {
  id: '00000000-0000-4000-8000-000000000002',
  kind: 'depart',
  destinationId: DESTINATION_ID,
  requestedAt: TAP_AT,
};

function createHost({ storage = createMemoryStorage(), now = TAP_AT } = {}) {
  const timeSettings = {
    timeZone: createFixedTimeZone(0),
    uses24HourClock: true,
  };
  const widget = {};
  const host = createAndroidWidgetHost({
    storage,
    clock: { now: () => now, getTimeSettings: () => timeSettings },
    renderWidgets: async (content, redrawAt) =>
      Object.assign(widget, content, { redrawAt }),
  });
  return { host, storage, widget };
}

async function createHostWithQueuedDeparture() {
  const fixture = createHost();
  await fixture.host.publishSnapshot(snapshot);
  await fixture.host.enqueueRequest(departRequest);
  await fixture.host.redrawWidgets();
  return fixture;
}

test('the next redraw is at the start of the next entry', async () => {
  const { host, widget } = createHost();
  await host.publishSnapshot(snapshot);
  expect(widget).toMatchObject({
    caption: 'Leave tomorrow at',
    redrawAt: MIDNIGHT,
  });
});

test('a new process draws the entry that starts at midnight', async () => {
  const { host, storage } = createHost();
  await host.publishSnapshot(snapshot);
  const restarted = createHost({ storage, now: MIDNIGHT });
  await restarted.host.redrawWidgets();
  expect(restarted.widget).toMatchObject({
    caption: 'Leave at',
    redrawAt: null,
  });
});

test('a queued departure shows Arrive until the trip timeout', async () => {
  const { widget } = await createHostWithQueuedDeparture();
  expect(widget).toMatchObject({
    headline: '07:58',
    buttonRequest: { kind: 'arrive', destinationId: DESTINATION_ID },
    redrawAt: TAP_AT + 5 * HOUR_MS,
  });
});

test('a task that runs twice queues its request once', async () => {
  const { host } = await createHostWithQueuedDeparture();
  await host.enqueueRequest(departRequest);
  expect(await host.readRequests()).toHaveLength(1);
});

test('removing a dropped departure restores Leave', async () => {
  const { host, widget } = await createHostWithQueuedDeparture();
  const [{ key }] = await host.readRequests();
  await host.removeRequests([key]);
  expect(widget.buttonRequest.kind).toBe('depart');
});

test('a malformed request does not prevent a redraw', async () => {
  const { host, storage, widget } = createHost();
  await storage.setMany({ 'request/malformed': '{' });
  await host.publishSnapshot(snapshot);
  expect(widget.headline).toBe('08:20');
});
