import { AppRegistry, Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import BackgroundFetch from 'react-native-background-fetch';
import notifyKit, { type Event } from 'react-native-notify-kit';
import type { Runtime } from '../src/store/runtime/runtime';
import { REFRESH_TASK_NAME } from './android/nativeNames';
import type { PhoneServices } from './createServices';
import { requestIosBackgroundTime } from './ios/backgroundTime';
import { toNotificationResponse } from './notifications/notificationMapping';

// Android runs JavaScript for each widget tap, so it needs a fetch only to
// extend the notification plan.
const FETCH_INTERVAL_MINUTES = Platform.OS === 'ios' ? 15 : 6 * 60;

/** Call at module load: the system can start any of these tasks with no UI. */
export function registerBackgroundTasks(
  runtime: Runtime,
  { androidWidgetHost, clock, logError }: PhoneServices,
): void {
  async function refreshApp(): Promise<void> {
    await androidWidgetHost
      ?.redrawWidgets()
      .catch(error => logError('widget.redraw', error));
    await runtime.refresh();
    await runtime.waitUntilIdle();
  }

  async function handleNotificationEvent(event: Event): Promise<void> {
    const response = toNotificationResponse(event, clock.now());
    if (response) {
      await runtime.handleNotificationResponse(response);
    }
    // Any event can have started the process, and with it a refresh.
    await runtime.waitUntilIdle();
  }

  async function handleFetch(taskId: string): Promise<void> {
    await refreshApp();
    BackgroundFetch.finish(taskId);
  }

  notifyKit.onBackgroundEvent(event => {
    requestIosBackgroundTime();
    return handleNotificationEvent(event);
  });
  notifyKit.onForegroundEvent(handleNotificationEvent);

  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    handleFetch,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(error => logError('backgroundFetch.configure', error));

  if (!androidWidgetHost) {
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : handleFetch(taskId),
  );
  AppRegistry.registerHeadlessTask(REFRESH_TASK_NAME, () => refreshApp);
  registerWidgetTaskHandler(async ({ widgetAction, clickActionData }) => {
    if (widgetAction === 'WIDGET_CLICK') {
      await androidWidgetHost
        .enqueueRequest(clickActionData)
        .catch(error => logError('widget.enqueue', error));
    }
    await refreshApp();
  });
}
