import NativeLeewayBackground from '../specs/NativeLeewayBackground';

/**
 * Call first in a notification event handler. react-native-notify-kit reports
 * completion to iOS before the handler runs, so the app could be suspended in
 * the middle of the action. Does nothing on Android.
 */
export function requestIosBackgroundTime(): void {
  NativeLeewayBackground?.requestTime();
}
