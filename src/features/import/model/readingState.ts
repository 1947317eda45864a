import type { AmbiguousDates } from '../../../domain/csv/readTrips';

/** The states of a file that has no preview. `message` is user-facing. */
export type ReadingState =
  | { status: 'reading'; percent: number }
  | { status: 'failed'; message: string }
  | AmbiguousDates;
