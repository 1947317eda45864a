import { formatCount } from '../../../domain/formatCount';
import type { ApprovalPhase, SyncPhase } from '../../../domain/sync/syncPhase';
import {
  DAY_MS,
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
} from '../../../domain/time/units';

/** `backupOnly` is a platform without a sync store. */
export type DisplayedPhase = SyncPhase | 'backupOnly';

interface StatusText {
  title: string;
  description: string;
}

export const APPROVAL_QUESTIONS: Record<
  ApprovalPhase,
  { title: string; message: string }
> = {
  otherAccount: {
    title: 'Sync with this account?',
    message:
      'The destinations, pins and trips on this phone would be uploaded to it and combined with any it already holds. If it is not your account, leave sync paused.',
  },
  erasedByUser: {
    title: 'Upload your records again?',
    message:
      'The destinations, pins and trips on this phone would go back into your account. To keep them on this phone only, leave sync paused.',
  },
};

const STATUS_TEXTS: Record<DisplayedPhase, StatusText> = {
  syncing: {
    title: 'Syncing…',
    description: 'Destinations and trips follow you to your other phones.',
  },
  synced: {
    title: 'Synced',
    description: 'Destinations and trips follow you to your other phones.',
  },
  offline: {
    title: 'Offline',
    description: 'Changes are saved here and will sync when you are online.',
  },
  signedOut: {
    title: 'Sync unavailable: signed out of platform account',
    description:
      'Everything still works on this phone. To sync, sign in to iCloud in system settings and allow Leeway to use it.',
  },
  quotaExceeded: {
    title: 'Sync paused: iCloud storage is full',
    description:
      'Changes are saved here and will sync once you free up some space.',
  },
  retrying: {
    title: 'Could not sync just now',
    description: 'Changes are saved here. Leeway will try again shortly.',
  },
  otherAccount: {
    title: 'Sync paused: a different account is signed in',
    description: 'Nothing is uploaded to it unless you agree.',
  },
  erasedByUser: {
    title: 'Sync paused: Leeway’s data was deleted from iCloud',
    description: 'Your records are still on this phone.',
  },
  backupOnly: {
    title: 'Android backup',
    description:
      'If it is on in system settings, Android’s backup can restore your destinations and trips to a new phone. It does not sync two phones.',
  },
};

/** "just now", "2 min ago", "3 h ago" or "4 days ago". */
function formatAge(instant: Instant, currentMinute: Instant): string {
  const ageMs = currentMinute - floorToMinute(instant);
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export function getStatusText(
  phase: DisplayedPhase,
  lastSyncAt: Instant | null,
  currentMinute: Instant,
): StatusText {
  const { title, description } = STATUS_TEXTS[phase];
  if (lastSyncAt === null) {
    return { title, description };
  }
  const age = formatAge(lastSyncAt, currentMinute);
  switch (phase) {
    case 'synced':
      return { title: `${title} ${age}`, description };
    case 'offline':
    case 'quotaExceeded':
    case 'retrying':
      return { title, description: `${description} Last synced ${age}.` };
    default:
      return { title, description };
  }
}
