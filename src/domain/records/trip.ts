import { z } from 'zod';
import { createFixedTimeZone, type TimeZone } from '../time/timeZone';
import { countClockMinutes, type Instant } from '../time/units';
import { idSchema, instantSchema } from './fields';
import type { VersionedRecord } from './revision';

export const MIN_TRIP_MINUTES = 1;
export const MAX_TRIP_MINUTES = 300;
export const MAX_NOTE_LENGTH = 200;

const TRIP_SOURCES = ['manual', 'widget', 'detected', 'edited'] as const;
export type TripSource = (typeof TRIP_SOURCES)[number];

const REVIEW_REASONS = [
  'tooLong',
  'tooShort',
  'guessedDeparture',
  'missingArrival',
] as const;
type ReviewReason = (typeof REVIEW_REASONS)[number];

interface TripBase extends VersionedRecord {
  destinationId: string;
  departAt: Instant;
  /** Minutes east of UTC at departure, so that travel does not shift history. */
  utcOffsetMin: number;
  source: TripSource;
  excluded: boolean;
  /** True when the user typed, imported or approved the times. */
  confirmed: boolean;
  /** Non-null while Today has a question about this trip. */
  reviewReason: ReviewReason | null;
  note: string;
  /** Identifies the import that created the trip, for undo. */
  importedAt: Instant | null;
  deviceId: string;
}

export interface OpenTrip extends TripBase {
  status: 'open';
  arriveAt: null;
}

export interface ClosedTrip extends TripBase {
  status: 'closed';
  arriveAt: Instant;
}

export type Trip = OpenTrip | ClosedTrip;
export type TripInterval = Pick<ClosedTrip, 'departAt' | 'arriveAt'>;

/** The sort key of history. */
export type TripCursor = Pick<Trip, 'departAt' | 'id'>;

export function getDurationMinutes(trip: TripInterval): number {
  return countClockMinutes(trip.departAt, trip.arriveAt);
}

export function hasValidDuration(trip: TripInterval): boolean {
  const minutes = getDurationMinutes(trip);
  return minutes >= MIN_TRIP_MINUTES && minutes <= MAX_TRIP_MINUTES;
}

export function isOpenTrip(trip: Trip): trip is OpenTrip {
  return trip.status === 'open';
}

export function isClosedTrip(trip: Trip): trip is ClosedTrip {
  return trip.status === 'closed';
}

/** The fixed offset at which `trip` was recorded. */
export function getTripTimeZone(trip: Pick<Trip, 'utcOffsetMin'>): TimeZone {
  return createFixedTimeZone(trip.utcOffsetMin);
}

/**
 * The zone in which `trip` is displayed and edited: `currentZone` when it has
 * the recorded offset, so that a clock change during the trip shows correctly.
 */
export function resolveTripTimeZone(
  trip: Pick<Trip, 'departAt' | 'utcOffsetMin'>,
  currentZone: TimeZone,
): TimeZone {
  return currentZone.getOffsetMinutes(trip.departAt) === trip.utcOffsetMin
    ? currentZone
    : getTripTimeZone(trip);
}

export function compareNewestFirst(
  left: TripCursor,
  right: TripCursor,
): number {
  if (left.departAt !== right.departAt) {
    return right.departAt - left.departAt;
  }
  if (left.id === right.id) {
    return 0;
  }
  return left.id < right.id ? 1 : -1;
}

export const noteSchema = z
  .string()
  .refine(
    note => [...note].length <= MAX_NOTE_LENGTH,
    `Use ${MAX_NOTE_LENGTH} characters or fewer`,
  );

const MAX_UTC_OFFSET_MIN = 18 * 60;

const tripBaseShape = {
  id: idSchema,
  destinationId: idSchema,
  departAt: instantSchema,
  utcOffsetMin: z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  source: z.enum(TRIP_SOURCES),
  excluded: z.boolean(),
  confirmed: z.boolean(),
  reviewReason: z.enum(REVIEW_REASONS).nullable(),
  note: noteSchema,
  importedAt: instantSchema.nullable(),
  deviceId: z.string(),
  updatedAt: instantSchema,
  deleted: z.boolean(),
};

/** Loose, so that fields written by a newer app version are preserved. */
export const tripSchema: z.ZodType<Trip> = z.discriminatedUnion('status', [
  z.looseObject({
    ...tripBaseShape,
    status: z.literal('open'),
    arriveAt: z.null(),
  }),
  z
    .looseObject({
      ...tripBaseShape,
      status: z.literal('closed'),
      arriveAt: instantSchema,
    })
    .refine(
      hasValidDuration,
      `arriveAt must be ${MIN_TRIP_MINUTES} to ${MAX_TRIP_MINUTES} minutes after departAt`,
    ),
]);
