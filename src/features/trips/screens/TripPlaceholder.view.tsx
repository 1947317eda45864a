import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { LoadingState } from '../../../components/LoadingState';

export interface TripPlaceholderViewProps {
  title: string;
  status: 'loading' | 'error' | 'deleted';
  onRetry(): void;
  onBack(): void;
}

/** Trip edit while it has no trip to show. */
export function TripPlaceholderView({
  title,
  status,
  onRetry,
  onBack,
}: TripPlaceholderViewProps) {
  return (
    <Screen surface="card">
      <ScreenHeader title={title} onBack={onBack} />
      <ScrollBody>
        {status === 'loading' && <LoadingState label="Loading trip" />}
        {status === 'error' && (
          <EmptyState
            icon={faCircleExclamation}
            tone="danger"
            title="Could not load this trip"
            message="Nothing has been changed."
            action={{ label: 'Try again', onPress: onRetry }}
          />
        )}
        {status === 'deleted' && (
          <EmptyState
            icon={faTrashCan}
            tone="neutral"
            title="Nothing to edit"
            message="This trip or its destination has been deleted."
            action={{ label: 'Close', onPress: onBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
