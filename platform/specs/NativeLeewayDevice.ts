import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getAppVersion(): string;
  /** IANA identifier of the current system zone. */
  getTimeZoneId(): string;
  /** Minutes east of UTC in `timeZoneId` at `epochMs`. */
  getUtcOffsetMinutes(timeZoneId: string, epochMs: number): number;
  uses24HourClock(): boolean;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  getFirstWeekday(): number;
  /** False in an Android build without a maps key. */
  isMapAvailable(): boolean;
  /** The payload is the current zone identifier. */
  readonly onTimeSettingsChanged: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeewayDevice');
