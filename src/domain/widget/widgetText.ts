import { formatEstimateSource, NO_SUGGESTION_TEXT } from '../advice/adviceText';
import { getDueDate, type Commute } from '../advice/commute';
import { MIN_TRIPS_FOR_ESTIMATE } from '../advice/estimate';
import { countDays, type LocalDate } from '../time/calendar';
import {
  formatClockTime,
  formatDate,
  formatDatePhrase,
  type TimeSettings,
} from '../time/format';
import type { WidgetEntry } from './widgetSnapshot';

export type WidgetText = Pick<
  WidgetEntry,
  'kind' | 'title' | 'caption' | 'headline' | 'details'
>;

const APP_NAME = 'Leeway';

export const NO_DESTINATION_TEXT: WidgetText = {
  kind: 'noDestination',
  title: APP_NAME,
  caption: '',
  headline: 'Add your first destination',
  details: [],
};

export const OUTDATED_TEXT: WidgetText = {
  kind: 'outdated',
  title: APP_NAME,
  caption: '',
  headline: 'Open the app to see when to leave',
  details: [],
};

function formatCaption(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate < today) {
    return 'Leave at';
  }
  // A small widget has no room for the year of a distant date.
  return countDays(today, dueDate) < 7
    ? `Leave ${formatDatePhrase(dueDate, today)} at`
    : `Leave on ${formatDate(dueDate, dueDate)} at`;
}

export function describeCommute(
  commute: Commute,
  countedTripCount: number,
  today: LocalDate,
  timeSettings: TimeSettings,
): WidgetText {
  const { destination, estimate, leaveAt, targetAt } = commute;
  const targetText = `Arrive by ${formatClockTime(targetAt, timeSettings)}`;
  if (estimate === null || leaveAt === null) {
    return {
      kind: 'noSuggestion',
      title: destination.name,
      caption: '',
      headline: NO_SUGGESTION_TEXT,
      details: [
        targetText,
        `${countedTripCount} of ${MIN_TRIPS_FOR_ESTIMATE} recorded`,
      ],
    };
  }
  return {
    kind: 'suggestion',
    title: destination.name,
    caption: formatCaption(getDueDate(commute, timeSettings.timeZone), today),
    headline: formatClockTime(leaveAt, timeSettings),
    details: [targetText, formatEstimateSource(estimate)],
  };
}
