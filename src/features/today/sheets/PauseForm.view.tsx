import { useState } from 'react';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import type { Destination } from '../../../domain/records/destination';
import { addDays, type LocalDate } from '../../../domain/time/calendar';

const DEFAULT_PAUSE_DAYS = 7;
const MAX_PAUSE_DAYS = 730;

interface PauseFormViewProps {
  destination: Destination;
  today: LocalDate;
  onSubmit(resumeDate: LocalDate): void;
}

export function PauseFormView({
  destination: { pausedUntil },
  today,
  onSubmit,
}: PauseFormViewProps) {
  const [resumeDate, setResumeDate] = useState(
    pausedUntil !== null && pausedUntil > today
      ? pausedUntil
      : addDays(today, DEFAULT_PAUSE_DAYS),
  );
  const minDate = addDays(today, 1);
  const maxDate = addDays(today, MAX_PAUSE_DAYS);
  const isValid = resumeDate >= minDate && resumeDate <= maxDate;
  return (
    <>
      <DateField
        label="First day back"
        value={resumeDate}
        minDate={minDate}
        maxDate={maxDate}
        hint="Reminders start again by themselves on this day."
        error={
          isValid ? undefined : 'Choose a day after today, within two years.'
        }
        onChange={setResumeDate}
      />
      <Button
        label="Pause"
        disabled={!isValid}
        onPress={() => onSubmit(resumeDate)}
      />
    </>
  );
}
