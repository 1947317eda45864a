import { useCallback, useState } from 'react';
import {
  useTripQuery,
  type TripQuery,
} from '../../../components/hooks/useTripQuery';
import type { Trip } from '../../../domain/records/trip';
import type { HistoryStatus } from '../components/HistoryFooter.view';
import { readHistoryWindow, type HistoryWindow } from '../model/historyWindow';

const PAGE_SIZE = 30;
const NO_TRIPS: Trip[] = [];

function getStatus(history: HistoryWindow | undefined): HistoryStatus {
  if (!history || history.hasMore) {
    return 'loading';
  }
  return history.trips.length === 0 ? 'empty' : 'complete';
}

/** `destinationId` must not change while the component is mounted. */
export function useTripHistory(destinationId: string) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const readHistory = useCallback<TripQuery<HistoryWindow>>(
    (transaction, previous) =>
      readHistoryWindow(transaction, destinationId, limit, previous),
    [destinationId, limit],
  );
  const { result, hasError, retryQuery } = useTripQuery(readHistory);

  function loadNextPage(): void {
    if (result?.hasMore) {
      setLimit(result.trips.length + PAGE_SIZE);
    }
  }

  return {
    trips: result?.trips ?? NO_TRIPS,
    status: hasError ? 'error' : getStatus(result),
    loadNextPage,
    retryQuery,
  };
}
