import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTripQuery } from '../../../components/hooks/useTripQuery';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { findDigest } from '../../../domain/records/digest';
import {
  getDurationMinutes,
  hasValidDuration,
} from '../../../domain/records/trip';
import { toLocalDateTime } from '../../../domain/time/timeZone';
import { useAppState } from '../../../store/storeContext';
import type { Transaction } from '../../../store/transaction';
import { useOverlapNotice } from '../hooks/useOverlapNotice';
import { useTripEditor } from '../hooks/useTripEditor';
import type { TripDraft } from '../model/tripDraft';
import { readTripDraft, type TripEditParams } from '../model/tripEditActions';
import { resolveInterval } from '../model/tripInterval';
import { createStatusNotice } from '../model/tripNotices';
import { TripEditScreenView } from './TripEditScreen.view';
import { TripPlaceholderView } from './TripPlaceholder.view';

interface TripFormProps {
  title: string;
  draft: TripDraft;
  isDeleted: boolean;
  onBack(): void;
}

function TripForm({ title, draft, isDeleted, onBack }: TripFormProps) {
  const digests = useAppState(state => state.digests);
  const timeSettings = useAppState(state => state.timeSettings);
  const maxDate = useAppState(
    state => toLocalDateTime(state.currentMinute, draft.timeZone).date,
  );
  const { form, onSave, onDelete } = useTripEditor(draft, isDeleted);
  const interval = resolveInterval(form.values, draft.fields, draft.timeZone);
  const overlapNotice = useOverlapNotice(interval, draft);
  useAnnouncement(overlapNotice?.title);
  return (
    <TripEditScreenView
      title={title}
      form={form}
      destinations={digests.map(digest => digest.destination)}
      durationMinutes={
        hasValidDuration(interval) ? getDurationMinutes(interval) : null
      }
      maxDate={maxDate}
      uses24HourClock={timeSettings.uses24HourClock}
      isInOtherTimeZone={draft.timeZone.id !== timeSettings.timeZone.id}
      statusNotice={createStatusNotice(draft.trip)}
      overlapNotice={overlapNotice}
      onSave={onSave}
      onDelete={draft.trip ? onDelete : undefined}
      onBack={onBack}
    />
  );
}

export function TripEditScreen({
  route: { params },
}: StaticScreenProps<TripEditParams>) {
  const navigation = useNavigation();
  const readDraft = useCallback(
    (transaction: Transaction) => readTripDraft(transaction, params),
    [params],
  );
  const { result: latestDraft, hasError, retryQuery } = useTripQuery(readDraft);
  const isDeleted = useAppState(
    state =>
      latestDraft !== undefined &&
      !findDigest(state.digests, latestDraft?.fields.destinationId),
  );
  // The form keeps the first draft; later reads only detect a deletion.
  const [draft, setDraft] = useState(latestDraft);
  if (latestDraft && !draft) {
    setDraft(latestDraft);
  }

  const header = {
    title: 'tripId' in params ? 'Edit trip' : 'Past trip',
    onBack: () => navigation.goBack(),
  };
  if (draft) {
    return <TripForm {...header} draft={draft} isDeleted={isDeleted} />;
  }
  const readStatus = isDeleted ? 'deleted' : 'loading';
  return (
    <TripPlaceholderView
      {...header}
      status={hasError ? 'error' : readStatus}
      onRetry={retryQuery}
    />
  );
}
