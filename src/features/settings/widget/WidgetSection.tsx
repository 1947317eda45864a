import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { findDefaultDigest } from '../../../domain/records/digest';
import { useAppState } from '../../../store/storeContext';
import { WidgetSectionView } from './WidgetSection.view';

export function WidgetSection() {
  const runAction = useActionRunner();
  const followsNextCommute = useAppState(
    state => state.local.settings.widgetFollowsNextCommute,
  );
  const defaultDestinationName = useAppState(
    state => findDefaultDigest(state.digests)?.destination.name ?? null,
  );
  return (
    <WidgetSectionView
      followsNextCommute={followsNextCommute}
      defaultDestinationName={defaultDestinationName}
      onToggle={widgetFollowsNextCommute =>
        runAction(transaction =>
          transaction.patchLocal('settings', { widgetFollowsNextCommute }),
        )
      }
    />
  );
}
