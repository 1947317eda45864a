import { z } from 'zod';
import { WEEKDAYS } from '../time/calendar';

export const MIN_INSTANT = Date.UTC(1800, 0, 1);
const MAX_INSTANT = Date.UTC(9000, 0, 1);

export const idSchema = z.guid();
export const instantSchema = z.int().min(MIN_INSTANT).max(MAX_INSTANT);
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({
  precision: -1,
  error: 'Choose a time',
});
export const weekdaySchema = z.literal(WEEKDAYS);
