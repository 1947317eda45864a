import {
  formatClockTime,
  type TimeSettings,
} from '../../../src/domain/time/format';
import type { Instant } from '../../../src/domain/time/units';
import type { WidgetDisplay } from '../../../src/domain/widget/widgetDisplay';
import type { WidgetRequest } from '../../../src/domain/widget/widgetRequest';
import type { WidgetSnapshot } from '../../../src/domain/widget/widgetSnapshot';

export interface WidgetContent {
  title: string;
  caption: string;
  headline: string;
  headlineKind: 'time' | 'sentence';
  details: string[];
  /** CommuteWidget.kt adds `id` and `requestedAt` when the button is tapped. */
  buttonRequest: Pick<WidgetRequest, 'kind' | 'destinationId'> | null;
}

export function buildWidgetContent(
  display: WidgetDisplay,
  timeSettings: TimeSettings,
): WidgetContent {
  if (display.mode === 'travelling') {
    const { title, departAt, destinationId } = display.trip;
    return {
      title,
      caption: 'Left at',
      headline: formatClockTime(departAt, timeSettings),
      headlineKind: 'time',
      details: ['Trip in progress'],
      buttonRequest: { kind: 'arrive', destinationId },
    };
  }
  const { kind, title, caption, headline, details, destinationId } =
    display.entry;
  return {
    title,
    caption,
    headline,
    headlineKind: kind === 'suggestion' ? 'time' : 'sentence',
    details,
    buttonRequest: destinationId ? { kind: 'depart', destinationId } : null,
  };
}

/** The next instant at which time alone can change `display`, if any. */
export function findNextRedraw(
  snapshot: WidgetSnapshot,
  display: WidgetDisplay,
  now: Instant,
): Instant | null {
  if (display.mode === 'travelling') {
    return display.trip.departAt + snapshot.tripTimeoutMs;
  }
  return snapshot.entries.find(entry => entry.startsAt > now)?.startsAt ?? null;
}
