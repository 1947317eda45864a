import { useStore } from 'zustand';
import { toInstant, toLocalDateTime } from '../../src/domain/time/timeZone';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { OffsetClock } from '../standIns/offsetClock';
import { useClockTime } from '../workbench/useClockTime';
import { Checkbox, Select } from './controls';

const CLOCK_STEPS = [
  ['+1m', MINUTE_MS],
  ['+5m', 5 * MINUTE_MS],
  ['+30m', 30 * MINUTE_MS],
  ['+1d', DAY_MS],
] as const;

const TIME_ZONE_IDS = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Asia/Seoul',
  'Australia/Sydney',
];

/** Skips the partial years, such as 0002, that the input reports during typing. */
const COMPLETE_DATE_TIME = /^(2\d{3}-\d\d-\d\d)T(\d\d:\d\d)$/;

export function ClockControls({ clock }: { clock: OffsetClock }) {
  const { now, timeZone } = useClockTime(clock);
  const state = useStore(clock.state);
  const local = toLocalDateTime(now, timeZone);

  function setLocalTime(text: string): void {
    const [, date, time] = COMPLETE_DATE_TIME.exec(text) ?? [];
    if (date && time) {
      clock.setTime(toInstant({ date, time }, timeZone));
    }
  }

  return (
    <fieldset>
      <legend>Time</legend>
      <input
        type="datetime-local"
        aria-label="Dev clock"
        value={`${local.date}T${local.time}`}
        onChange={({ target }) => setLocalTime(target.value)}
      />
      <div className="button-row">
        {CLOCK_STEPS.map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => clock.setTime(clock.now() + stepMs)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => clock.state.setState({ offsetMs: 0 })}>
          Reset
        </button>
      </div>
      <Select
        label="Time zone"
        options={[
          [null, 'Browser'],
          ...TIME_ZONE_IDS.map(id => [id, id] as const),
        ]}
        value={state.timeZoneId}
        onChange={timeZoneId => clock.state.setState({ timeZoneId })}
      />
      <div className="checkbox-grid">
        <Checkbox
          label="24-hour clock"
          value={state.uses24HourClock}
          onChange={uses24HourClock =>
            clock.state.setState({ uses24HourClock })
          }
        />
        <Checkbox
          label="US week order"
          value={state.firstWeekday === 7}
          onChange={isSundayFirst =>
            clock.state.setState({ firstWeekday: isSundayFirst ? 7 : 1 })
          }
        />
      </div>
    </fieldset>
  );
}
