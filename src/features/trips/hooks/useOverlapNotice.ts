import { useCallback } from 'react';
import { useTripQuery } from '../../../components/hooks/useTripQuery';
import type { NoticeProps } from '../../../components/Notice';
import {
  hasValidDuration,
  type TripInterval,
} from '../../../domain/records/trip';
import { findOverlappingTrip } from '../../../store/actions/tripActions';
import type { Transaction } from '../../../store/transaction';
import type { TripDraft } from '../model/tripDraft';
import { createOverlapNotice } from '../model/tripNotices';

export function useOverlapNotice(
  { departAt, arriveAt }: TripInterval,
  { trip, timeZone }: TripDraft,
): NoticeProps | null {
  const readOverlapNotice = useCallback(
    async (transaction: Transaction) => {
      const { digests, timeSettings } = transaction.state;
      const interval = { departAt, arriveAt };
      const otherTrip =
        hasValidDuration(interval) &&
        (await findOverlappingTrip(transaction, interval, trip?.id));
      return otherTrip
        ? createOverlapNotice(otherTrip, digests, { ...timeSettings, timeZone })
        : null;
    },
    [departAt, arriveAt, trip, timeZone],
  );
  return useTripQuery(readOverlapNotice).result ?? null;
}
