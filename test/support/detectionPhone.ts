import { formatClockTime } from '../../src/domain/time/format';
import { enableDetection } from '../../src/store/location/detectionActions';
import { requestDetectionPermissions } from '../../src/store/location/detectionPermissions';
import { OFFICE } from './pinnedDestinations';
import { openTestPhone } from './testPhone';

/** A running phone with detection on and no map estimates. */
export async function openDetectionPhone(options = {}) {
  const phone = await openTestPhone({
    time: '06:00',
    destinations: [OFFICE],
    services: { routeEstimator: null },
    ...options,
  });
  await requestDetectionPermissions(phone.getRuntime().store);
  await phone.runAction(enableDetection);

  const listPrompts = () =>
    phone.notifier.state
      .getState()
      .delivered.filter(({ content }) => content.category === 'detection');
  const formatTime = instant =>
    instant && formatClockTime(instant, phone.clock.getTimeSettings());

  async function crossRegion(pin, transition, time) {
    await phone.setTime(time);
    await phone.crossRegionsAt(pin, transition);
  }

  return {
    ...phone,
    listPrompts,
    listPromptTitles: () => listPrompts().map(({ content }) => content.title),
    countPromptDeliveries: () =>
      phone.notifier.deliveryLog.filter(
        ({ content }) => content.category === 'detection',
      ).length,
    listRegions: () => phone.regionMonitor.state.getState().regions,
    listCandidates: () => phone.getState().local.detection.candidates,
    enterRegion: (pin, time) => crossRegion(pin, 'enter', time),
    exitRegion: (pin, time) => crossRegion(pin, 'exit', time),
    answerLatestPrompt: action =>
      phone.pressNotificationAction(listPrompts().at(-1).id, action),
    /** `[departure, arrival]` of each trip, as clock times. */
    listTripTimes: async () =>
      (await phone.listTrips()).map(({ departAt, arriveAt }) =>
        [departAt, arriveAt].map(formatTime),
      ),
  };
}
