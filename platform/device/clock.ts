import { memoize } from 'es-toolkit/function/memoize';
import { weekdaySchema } from '../../src/domain/records/fields';
import type { TimeZone } from '../../src/domain/time/timeZone';
import { DAY_MS } from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock';
import type { Spec as DeviceModule } from '../specs/NativeLeewayDevice';

/** Offsets are cached by UTC day, since an import reads several for each row. */
function createTimeZone(deviceModule: DeviceModule): TimeZone {
  const id = deviceModule.getTimeZoneId();
  const getDayStartOffset = memoize((dayIndex: number) =>
    deviceModule.getUtcOffsetMinutes(id, dayIndex * DAY_MS),
  );
  return {
    id,
    getOffsetMinutes(instant) {
      const dayIndex = Math.floor(instant / DAY_MS);
      const dayStartOffset = getDayStartOffset(dayIndex);
      return dayStartOffset === getDayStartOffset(dayIndex + 1)
        ? dayStartOffset
        : deviceModule.getUtcOffsetMinutes(id, instant);
    },
  };
}

export function createClock(deviceModule: DeviceModule): Clock {
  return {
    now: () => Date.now(),
    getTimeSettings: () => ({
      timeZone: createTimeZone(deviceModule),
      uses24HourClock: deviceModule.uses24HourClock(),
      firstWeekday: weekdaySchema.parse(deviceModule.getFirstWeekday()),
    }),
    subscribe(listener) {
      const subscription = deviceModule.onTimeSettingsChanged(() => listener());
      return () => subscription.remove();
    },
  };
}
