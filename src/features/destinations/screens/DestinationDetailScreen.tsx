import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useSingleFlight } from '../../../components/hooks/useSingleFlight';
import { useOverlays } from '../../../components/overlays/overlayState';
import {
  findDigest,
  type DestinationDigest,
} from '../../../domain/records/digest';
import { updateDestination } from '../../../store/actions/destinationActions';
import { getStartOfToday } from '../../../store/actions/scheduleActions';
import { useAppState, useToday } from '../../../store/storeContext';
import { PreserveListLayout } from '../components/PreserveListLayout';
import { useTripHistory } from '../hooks/useTripHistory';
import { FRESH_START_DIALOG } from '../model/destinationDialogs';
import { createDetailModel } from '../model/detailModel';
import { DestinationDetailScreenView } from './DestinationDetailScreen.view';

function DestinationDetail({ digest }: { digest: DestinationDigest }) {
  const destinationId = digest.destination.id;
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const runAction = useActionRunner();
  const runExclusive = useSingleFlight();
  const currentMinute = useAppState(state => state.currentMinute);
  const timeSettings = useAppState(state => state.timeSettings);
  const today = useToday();
  const history = useTripHistory(destinationId);
  const model = useMemo(
    () => createDetailModel(digest, currentMinute, timeSettings),
    [digest, currentMinute, timeSettings],
  );

  async function confirmFreshStart(): Promise<void> {
    if (await showDialog(FRESH_START_DIALOG)) {
      await runAction(transaction =>
        updateDestination(transaction, destinationId, {
          estimateResetAt: getStartOfToday(transaction),
        }),
      );
    }
  }

  const undoFreshStart = () =>
    runAction(transaction =>
      updateDestination(transaction, destinationId, { estimateResetAt: null }),
    );

  return (
    <DestinationDetailScreenView
      digest={digest}
      model={model}
      trips={history.trips}
      historyStatus={history.status}
      today={today}
      timeSettings={timeSettings}
      onLoadNextPage={history.loadNextPage}
      onRetry={history.retryQuery}
      onOpenTrip={tripId => navigation.navigate('TripEdit', { tripId })}
      onAddPastTrip={() => navigation.navigate('TripEdit', { destinationId })}
      onAddReturnTrip={() =>
        navigation.navigate('DestinationEdit', { returnFromId: destinationId })
      }
      onStartFresh={() => runExclusive(confirmFreshStart)}
      onUndoFreshStart={() => runExclusive(undoFreshStart)}
      onEdit={() => navigation.navigate('DestinationEdit', { destinationId })}
      onBack={() => navigation.goBack()}
    />
  );
}

export function DestinationDetailScreen({
  route,
}: StaticScreenProps<{ destinationId: string }>) {
  const { destinationId } = route.params;
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const digest = useAppState(state => findDigest(state.digests, destinationId));
  const isDeleted = !digest;

  // Also runs while an editor covers this screen, so that it returns to the list.
  useEffect(() => {
    if (!isDeleted) {
      return;
    }
    if (navigation.isFocused()) {
      showToast({ tone: 'info', message: 'This destination has been deleted' });
    }
    navigation.dispatch(StackActions.popTo('DestinationList'));
  }, [isDeleted, navigation, showToast]);

  return digest ? (
    <PreserveListLayout>
      <DestinationDetail key={destinationId} digest={digest} />
    </PreserveListLayout>
  ) : null;
}
