import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import type { DialogOptions } from '../../../components/overlays/overlayState';
import type { Backup } from '../../../domain/backup/backupFile';
import { formatCount } from '../../../domain/formatCount';
import type { VersionedRecord } from '../../../domain/records/revision';
import { formatLocalDate } from '../../../domain/time/format';
import { toLocalDateTime, type TimeZone } from '../../../domain/time/timeZone';
import type { ImportEntry } from '../../../store/local/importsState';

function formatLiveCount(records: VersionedRecord[], noun: string): string {
  return formatCount(records.filter(record => !record.deleted).length, noun);
}

export function createRestoreDialog(
  { createdAt, destinations, trips }: Backup,
  timeZone: TimeZone,
): DialogOptions<'restore'> {
  const { date } = toLocalDateTime(createdAt, timeZone);
  return {
    tone: 'info',
    icon: faClockRotateLeft,
    title: 'Restore this backup?',
    message: `Made on ${formatLocalDate(date, 'd MMM yyyy')}, with ${formatLiveCount(destinations, 'destination')} and ${formatLiveCount(trips, 'trip')}. It is merged with this phone’s records. Anything you added, changed or deleted since stays that way.`,
    choices: [{ value: 'restore', label: 'Restore' }],
    cancelLabel: 'Cancel',
  };
}

export function createUndoDialog({
  createdDestinations,
  fileName,
  tripCount,
}: ImportEntry): DialogOptions<'undo'> {
  const destinationClause =
    createdDestinations.length > 0
      ? ', and any destination it created that you have not used'
      : '';
  return {
    tone: 'warning',
    title: 'Undo this import?',
    message: `This removes the ${formatCount(tripCount, 'trip')} from ${fileName}${destinationClause}. Trips you recorded or edited yourself stay.`,
    choices: [{ value: 'undo', label: 'Undo import', variant: 'danger' }],
    cancelLabel: 'Keep trips',
  };
}

export function describeImport({
  fileName,
  tripCount,
  plannedTripCount,
}: ImportEntry): string {
  const summary = `${formatCount(tripCount, 'trip')} from ${fileName}`;
  return tripCount < plannedTripCount
    ? `Stopped after ${summary}. Import it again to add the rest.`
    : summary;
}
