import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';

export type HistoryStatus = 'loading' | 'error' | 'empty' | 'complete';

interface HistoryFooterViewProps {
  status: HistoryStatus;
  onRetry(): void;
}

export function HistoryFooterView({ status, onRetry }: HistoryFooterViewProps) {
  switch (status) {
    case 'loading':
      return <LoadingState label="Loading trips" />;
    case 'error':
      return (
        <Notice
          tone="danger"
          title="Could not load your trips"
          message="Nothing has been changed."
          actions={[{ label: 'Try again', onPress: onRetry }]}
        />
      );
    case 'empty':
      return (
        <EmptyState
          icon={faRoute}
          title="No trips yet"
          message="Tap Leave on Today when you set off, or add a trip that you remember."
        />
      );
    case 'complete':
      return null;
  }
}
