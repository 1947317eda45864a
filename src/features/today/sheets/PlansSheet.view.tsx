import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useState } from 'react';
import { DividedList } from '../../../components/DividedList';
import { useOverlays } from '../../../components/overlays/overlayState';
import { Sheet } from '../../../components/overlays/Sheet';
import { ActionRow } from '../../../components/rows/ActionRow';
import {
  findUnscheduledCommute,
  getDueDate,
  type Commute,
} from '../../../domain/advice/commute';
import { isPaused } from '../../../domain/advice/schedule';
import type { DayOverride } from '../../../domain/records/destination';
import type { DestinationDigest } from '../../../domain/records/digest';
import type { LocalDate } from '../../../domain/time/calendar';
import { formatDatePhrase } from '../../../domain/time/format';
import type { TimeContext } from '../model/timeContext';
import { DayTargetFormView } from './DayTargetForm.view';
import { PauseFormView } from './PauseForm.view';

type Step =
  { name: 'menu' } | { name: 'pause' } | { name: 'target'; date: LocalDate };

export interface PlansSheetViewProps {
  digest: DestinationDigest;
  commute: Commute;
  time: TimeContext;
  onSetOverride(date: LocalDate, override: DayOverride): void;
  onPause(resumeDate: LocalDate): void;
  onResume(): void;
  onClose(): void;
}

const GOING_AS_USUAL: DayOverride = { going: true, targetArrival: null };
const NOT_GOING: DayOverride = { going: false, targetArrival: null };

export function PlansSheetView({
  digest,
  commute,
  time,
  onSetOverride,
  onPause,
  onResume,
  onClose,
}: PlansSheetViewProps) {
  const [step, setStep] = useState<Step>({ name: 'menu' });
  const { blockTaps } = useOverlays();
  const { destination } = digest;
  const dueDate = getDueDate(commute, time.timeZone);
  const dayPhrase = formatDatePhrase(
    dueDate < time.today ? time.today : dueDate,
    time.today,
  );
  const unscheduled = findUnscheduledCommute(digest, time.today, time.timeZone);
  const skippedDates = Object.entries(destination.dayOverrides)
    .filter(
      ([date, { going }]) =>
        !going && date > time.today && date !== unscheduled?.date,
    )
    .map(([date]) => date)
    .sort();

  function showStep(nextStep: Step): void {
    // The form's submit button appears where the pressed row was.
    blockTaps();
    setStep(nextStep);
  }

  function addCommute({ date, targetAt }: Commute): void {
    if (targetAt > time.now) {
      onSetOverride(date, GOING_AS_USUAL);
    } else {
      showStep({ name: 'target', date });
    }
  }

  return (
    <Sheet title={`Plans for ${destination.name}`} onClose={onClose}>
      {step.name === 'menu' && (
        <DividedList>
          {unscheduled && (
            <ActionRow
              icon={faCalendarCheck}
              title="Going today"
              description="Get a leave time for today"
              onPress={() => addCommute(unscheduled)}
            />
          )}
          {skippedDates.map(date => (
            <ActionRow
              key={date}
              icon={faCalendarCheck}
              title={`Going ${formatDatePhrase(date, time.today)} after all`}
              onPress={() => onSetOverride(date, GOING_AS_USUAL)}
            />
          ))}
          <ActionRow
            icon={faCalendarXmark}
            title={`Not ${dayPhrase}`}
            description="Skip this one and its reminder"
            onPress={() => onSetOverride(commute.date, NOT_GOING)}
          />
          <ActionRow
            icon={faClock}
            title={`Different time ${dayPhrase}`}
            description="Other days stay as they are"
            onPress={() => showStep({ name: 'target', date: commute.date })}
          />
          {Boolean(destination.dayOverrides[commute.date]?.targetArrival) && (
            <ActionRow
              icon={faRotateLeft}
              title="Back to the usual time"
              onPress={() => onSetOverride(commute.date, GOING_AS_USUAL)}
            />
          )}
          <ActionRow
            icon={faPause}
            title="Pause until…"
            description="For a holiday or time at home"
            onPress={() => showStep({ name: 'pause' })}
          />
          {isPaused(destination, time.today) && (
            <ActionRow
              icon={faPlay}
              title="Resume now"
              description="End the pause"
              onPress={onResume}
            />
          )}
        </DividedList>
      )}
      {step.name === 'target' && (
        <DayTargetFormView
          destination={destination}
          date={step.date}
          time={time}
          onSubmit={targetArrival =>
            onSetOverride(step.date, { going: true, targetArrival })
          }
        />
      )}
      {step.name === 'pause' && (
        <PauseFormView
          destination={destination}
          today={time.today}
          onSubmit={onPause}
        />
      )}
    </Sheet>
  );
}
