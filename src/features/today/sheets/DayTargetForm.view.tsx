import { useState } from 'react';
import { Button } from '../../../components/Button';
import { TimeField } from '../../../components/fields/TimeField';
import { getTarget } from '../../../domain/advice/schedule';
import type { Destination } from '../../../domain/records/destination';
import type { LocalDate, LocalTime } from '../../../domain/time/calendar';
import { formatDatePhrase } from '../../../domain/time/format';
import { toInstant } from '../../../domain/time/timeZone';
import type { TimeContext } from '../model/timeContext';

interface DayTargetFormViewProps {
  destination: Destination;
  date: LocalDate;
  time: TimeContext;
  onSubmit(target: LocalTime): void;
}

export function DayTargetFormView({
  destination,
  date,
  time,
  onSubmit,
}: DayTargetFormViewProps) {
  const [target, setTarget] = useState(getTarget(destination, date));
  const hasPassed =
    toInstant({ date, time: target }, time.timeZone) <= time.now;
  return (
    <>
      <TimeField
        label={`Be there ${formatDatePhrase(date, time.today)} by`}
        value={target}
        uses24HourClock={time.uses24HourClock}
        error={
          hasPassed ? 'That time has passed. Choose a later one.' : undefined
        }
        onChange={setTarget}
      />
      <Button
        label="Set for this day"
        disabled={hasPassed}
        onPress={() => onSubmit(target)}
      />
    </>
  );
}
