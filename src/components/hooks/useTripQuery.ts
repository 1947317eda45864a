import { useEffect, useRef, useState } from 'react';
import { useAppState, useStore } from '../../store/storeContext';
import type { Transaction } from '../../store/transaction';

export type TripQuery<Result> = (
  transaction: Transaction,
  previousResult: Result | undefined,
) => Promise<Result>;

/**
 * Runs the memoized `query`, and again when it or any stored trip changes.
 * `result` keeps its last value during a reload and after a failure.
 */
export function useTripQuery<Result>(query: TripQuery<Result>) {
  const store = useStore();
  const tripRevision = useAppState(state => state.tripRevision);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<Result>();
  const [hasError, setHasError] = useState(false);
  const resultRef = useRef(result);

  useEffect(() => {
    let isCurrent = true;
    store
      .transact(transaction => query(transaction, resultRef.current))
      .then(
        nextResult => {
          if (isCurrent) {
            resultRef.current = nextResult;
            setResult(nextResult);
            setHasError(false);
          }
        },
        error => {
          if (isCurrent) {
            store.services.logError('useTripQuery', error);
            setHasError(true);
          }
        },
      );
    return () => {
      isCurrent = false;
    };
  }, [store, query, tripRevision, retryCount]);

  function retryQuery(): void {
    setHasError(false);
    setRetryCount(count => count + 1);
  }

  return { result, hasError, retryQuery };
}
