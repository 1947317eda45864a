import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { RowCard } from '../../../components/Card';
import type { IconDefinition } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { RowLayout } from '../../../components/rows/RowLayout';
import type { Instant } from '../../../domain/time/units';
import { ActivityLogView, type ActivityItem } from './ActivityLog.view';
import {
  APPROVAL_QUESTIONS,
  getStatusText,
  type DisplayedPhase,
} from './syncText';

const PHASE_ICONS: Record<DisplayedPhase, IconDefinition> = {
  syncing: faArrowsRotate,
  synced: faCheck,
  offline: faClock,
  signedOut: faUserSlash,
  quotaExceeded: faPause,
  retrying: faClock,
  otherAccount: faPause,
  erasedByUser: faPause,
  backupOnly: faCloudArrowUp,
};

export interface SyncSectionViewProps {
  phase: DisplayedPhase;
  lastSyncAt: Instant | null;
  currentMinute: Instant;
  /** Newest first. */
  activity: ActivityItem[];
  onApproveUpload(): void;
}

export function SyncSectionView({
  phase,
  lastSyncAt,
  currentMinute,
  activity,
  onApproveUpload,
}: SyncSectionViewProps) {
  return (
    <>
      <RowCard>
        <RowLayout
          icon={PHASE_ICONS[phase]}
          {...getStatusText(phase, lastSyncAt, currentMinute)}
        />
      </RowCard>
      {(phase === 'otherAccount' || phase === 'erasedByUser') && (
        <Notice
          tone="warning"
          {...APPROVAL_QUESTIONS[phase]}
          actions={[{ label: 'Upload and sync', onPress: onApproveUpload }]}
        />
      )}
      {activity.length > 0 && <ActivityLogView items={activity} />}
    </>
  );
}
