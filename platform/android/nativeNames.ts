/** The headless task that RefreshWorker.kt starts. */
export const REFRESH_TASK_NAME = 'LeewayRefresh';

/** The class name of the widget provider for each size. */
export const WIDGET_NAMES = {
  small: 'SmallWidget',
  medium: 'MediumWidget',
} as const;
export type WidgetSize = keyof typeof WIDGET_NAMES;

/** A drawable resource. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';
