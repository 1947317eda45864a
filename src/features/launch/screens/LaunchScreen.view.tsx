import { faCircleArrowUp } from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { LoadingState } from '../../../components/LoadingState';

export interface LaunchScreenViewProps {
  loadStatus: 'loading' | 'newerFormat' | 'unreadable';
  onRetry(): void;
}

export function LaunchScreenView({
  loadStatus,
  onRetry,
}: LaunchScreenViewProps) {
  if (loadStatus === 'loading') {
    return (
      <Screen>
        <LoadingState label="Opening your trips" />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Leeway" />
      <ScrollBody>
        {loadStatus === 'newerFormat' ? (
          <EmptyState
            icon={faCircleArrowUp}
            title="Update Leeway to continue"
            message="Your trips were saved by a newer version of Leeway. They have been left untouched and will open once you update."
          />
        ) : (
          <EmptyState
            icon={faCircleExclamation}
            tone="danger"
            title="Your trips could not be opened"
            message="Nothing has been changed. If this keeps happening, restart your phone."
            action={{ label: 'Try again', onPress: onRetry }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
