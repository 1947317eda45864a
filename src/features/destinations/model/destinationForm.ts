import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';
import {
  destinationFieldsSchema,
  type DestinationFields,
} from '../../../domain/records/destination';
import type { LocalTime, Weekday } from '../../../domain/time/calendar';

/** NaN unless `text` is all digits: `Number` also accepts "1e1" and "0x10". */
function parseMinutes(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function createMinutesTextSchema<Blank>(blankValue: Blank) {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? blankValue : parseMinutes(text)));
}

const { shape } = destinationFieldsSchema;

/** The record's rules, applied to minutes that are typed as text. */
export const destinationInputSchema = destinationFieldsSchema.extend({
  reminderLeadMin: createMinutesTextSchema(0).pipe(shape.reminderLeadMin),
  arriveEarlyMin: createMinutesTextSchema(0).pipe(shape.arriveEarlyMin),
  manualEstimateMin: createMinutesTextSchema(null).pipe(
    shape.manualEstimateMin,
  ),
});

/** Drops the targets of inactive weekdays, which the form does not show. */
export const destinationFormSchema = destinationInputSchema.transform(
  (fields): DestinationFields => ({
    ...fields,
    weekdayTargets: pick(
      fields.weekdayTargets,
      fields.weekdays.map(weekday => `${weekday}` as const),
    ),
  }),
);

export type DestinationFormValues = z.input<typeof destinationFormSchema>;

/** Omits the properties of `source` that the form does not edit. */
export function toFormValues(source: DestinationFields): DestinationFormValues {
  return {
    ...pick(source, destinationFieldsSchema.keyof().options),
    reminderLeadMin: String(source.reminderLeadMin),
    arriveEarlyMin: String(source.arriveEarlyMin),
    manualEstimateMin: String(source.manualEstimateMin ?? ''),
  };
}

/** A weekday set to the main target follows the main target from then on. */
export function setWeekdayTarget(
  { targetArrival, weekdayTargets }: DestinationFormValues,
  weekday: Weekday,
  time: LocalTime,
): DestinationFields['weekdayTargets'] {
  return time === targetArrival
    ? omit(weekdayTargets, [`${weekday}`])
    : { ...weekdayTargets, [weekday]: time };
}
