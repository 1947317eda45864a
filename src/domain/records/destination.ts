import { z } from 'zod';
import {
  getWeekday,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from '../time/calendar';
import type { Instant } from '../time/units';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  weekdaySchema,
} from './fields';
import { pinSchema, type Pin } from './pin';
import type { VersionedRecord } from './revision';
import { MAX_TRIP_MINUTES, MIN_TRIP_MINUTES } from './trip';

export const MAX_NAME_LENGTH = 40;
export const MIN_GEOFENCE_RADIUS_M = 100;
export const MAX_GEOFENCE_RADIUS_M = 1000;

export const TRAVEL_MODES = ['drive', 'walk', 'transit'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** Target percentage of on-time arrivals. */
export const CONFIDENCE_LEVELS = [80, 90, 95] as const;
export type ConfidenceLevel = (typeof CONFIDENCE_LEVELS)[number];

/** An exception to the weekly schedule for one date. */
export interface DayOverride {
  going: boolean;
  targetArrival: LocalTime | null;
}

/** The fields that Destination edit sets. */
export interface DestinationFields {
  name: string;
  targetArrival: LocalTime;
  /** Active days of arrival. */
  weekdays: Weekday[];
  weekdayTargets: Partial<Record<`${Weekday}`, LocalTime>>;
  reminderOn: boolean;
  reminderLeadMin: number;
  originPin: Pin | null;
  destPin: Pin | null;
  geofenceRadiusM: number;
  travelMode: TravelMode;
  isDefault: boolean;
  manualEstimateMin: number | null;
  confidenceLevel: ConfidenceLevel;
  arriveEarlyMin: number;
}

export interface Destination extends DestinationFields, VersionedRecord {
  dayOverrides: Record<LocalDate, DayOverride>;
  /** First date on which commutes resume. */
  pausedUntil: LocalDate | null;
  /** Trips that departed earlier stay in history but do not count. */
  estimateResetAt: Instant | null;
  mapEtaMin: number | null;
  mapEtaFetchedAt: Instant | null;
  createdAt: Instant;
  /** On a tombstone that a trip from another phone reverts. */
  deletedAsUnused?: boolean;
}

function createMinutesSchema(min: number, max: number) {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

export const travelMinutesSchema = createMinutesSchema(
  MIN_TRIP_MINUTES,
  MAX_TRIP_MINUTES,
);

/** Shared by the form, storage and sync. Messages are user-facing. */
export const destinationFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .refine(
      name => [...name].length <= MAX_NAME_LENGTH,
      `Use ${MAX_NAME_LENGTH} characters or fewer`,
    ),
  targetArrival: localTimeSchema,
  weekdays: z.array(weekdaySchema).min(1, 'Choose at least one day').max(7),
  weekdayTargets: z.partialRecord(
    z.enum(['1', '2', '3', '4', '5', '6', '7']),
    localTimeSchema,
  ),
  reminderOn: z.boolean(),
  reminderLeadMin: createMinutesSchema(0, 60),
  originPin: pinSchema.nullable(),
  destPin: pinSchema.nullable(),
  geofenceRadiusM: z
    .int()
    .min(MIN_GEOFENCE_RADIUS_M)
    .max(MAX_GEOFENCE_RADIUS_M),
  travelMode: z.enum(TRAVEL_MODES),
  isDefault: z.boolean(),
  manualEstimateMin: travelMinutesSchema.nullable(),
  confidenceLevel: z.literal(CONFIDENCE_LEVELS),
  arriveEarlyMin: createMinutesSchema(0, 60),
});

/** Loose, so that fields written by a newer app version are preserved. */
export const destinationSchema: z.ZodType<Destination> = z.looseObject({
  id: idSchema,
  ...destinationFieldsSchema.shape,
  dayOverrides: z.record(
    localDateSchema,
    z.looseObject({
      going: z.boolean(),
      targetArrival: localTimeSchema.nullable(),
    }),
  ),
  pausedUntil: localDateSchema.nullable(),
  estimateResetAt: instantSchema.nullable(),
  mapEtaMin: travelMinutesSchema.nullable(),
  mapEtaFetchedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  deletedAsUnused: z.boolean().optional(),
});

const WORKING_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];

export function createDefaultFields(today: LocalDate): DestinationFields {
  return {
    name: '',
    targetArrival: '09:00',
    weekdays: [...new Set([...WORKING_WEEKDAYS, getWeekday(today)])],
    weekdayTargets: {},
    reminderOn: false,
    reminderLeadMin: 5,
    originPin: null,
    destPin: null,
    geofenceRadiusM: 150,
    travelMode: 'drive',
    isDefault: false,
    manualEstimateMin: null,
    confidenceLevel: 80,
    arriveEarlyMin: 0,
  };
}

export function createDestinationRecord(
  id: string,
  fields: DestinationFields,
  now: Instant,
): Destination {
  return {
    id,
    ...fields,
    dayOverrides: {},
    pausedUntil: null,
    estimateResetAt: null,
    mapEtaMin: null,
    mapEtaFetchedAt: null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

/** The fields that the pin editor sets. */
export type PinFields = Pick<
  DestinationFields,
  'originPin' | 'destPin' | 'geofenceRadiusM'
>;
