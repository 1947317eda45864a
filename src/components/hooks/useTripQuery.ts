import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAppState, useStore } from '../../store/storeContext';
import type { Transaction } from '../../store/transaction';

export type TripQuery<Result> = (
  transaction: Transaction,
  previousResult: Result | undefined,
) => Promise<Result>;

/**
 * Runs the memoized `query`, and again when it or any stored trip changes.
 * A covered screen defers it, so that a tap elsewhere does not pay for it.
 * `result` keeps its last value during a reload and after a failure.
 */
export function useTripQuery<Result>(query: TripQuery<Result>) {
  const store = useStore();
  const isFocused = useIsFocused();
  const tripRevision = useAppState(state => state.tripRevision);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<Result>();
  const [hasError, setHasError] = useState(false);
  const resultRef = useRef(result);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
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
  }, [store, query, isFocused, tripRevision, retryCount]);

  function retryQuery(): void {
    setHasError(false);
    setRetryCount(count => count + 1);
  }

  return { result, hasError, retryQuery };
}
