import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  localTimeSchema,
} from '../../../domain/records/fields';
import { noteSchema } from '../../../domain/records/trip';
import { addDays, type LocalDate } from '../../../domain/time/calendar';
import { toLocalDateTime } from '../../../domain/time/timeZone';
import type { Instant } from '../../../domain/time/units';
import { findTripTimeError } from '../../../domain/trips/tripValidation';
import type { TripDraft } from './tripDraft';
import { resolveInterval, type LocalInterval } from './tripInterval';

const localDateTimeSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema,
});

const tripInputSchema = z.object({
  departure: localDateTimeSchema,
  arrival: localDateTimeSchema,
  destinationId: idSchema,
  note: noteSchema,
  excluded: z.boolean(),
});

export type TripFormValues = z.input<typeof tripInputSchema>;

export function createTripFormSchema(
  { trip, fields, timeZone }: TripDraft,
  getNow: () => Instant,
) {
  return tripInputSchema.transform((values, context): TripDraft['fields'] => {
    const interval = resolveInterval(values, fields, timeZone);
    // Stored times stay editable on a phone whose clock is behind them.
    const hasStoredTimes =
      interval.departAt === trip?.departAt &&
      interval.arriveAt === trip.arriveAt;
    const error = hasStoredTimes ? null : findTripTimeError(interval, getNow());
    if (error) {
      const { field, message } = error;
      context.addIssue({ code: 'custom', path: [field], message });
    }
    const { destinationId, note, excluded } = values;
    return { ...interval, destinationId, note, excluded };
  });
}

export function toFormValues({ fields, timeZone }: TripDraft): TripFormValues {
  const { departAt, arriveAt, ...otherFields } = fields;
  return {
    ...otherFields,
    departure: toLocalDateTime(departAt, timeZone),
    arrival: toLocalDateTime(arriveAt, timeZone),
  };
}

/** Moves the arrival too. A trip across midnight still ends the next day. */
export function moveDepartureDate(
  { departure, arrival }: LocalInterval,
  date: LocalDate,
): LocalInterval {
  const crossesMidnight =
    arrival.date > departure.date && arrival.time < departure.time;
  return {
    departure: { ...departure, date },
    arrival: { ...arrival, date: crossesMidnight ? addDays(date, 1) : date },
  };
}
