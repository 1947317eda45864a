import { useNavigation } from '@react-navigation/native';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { Notice } from '../../../components/Notice';
import { findDigest } from '../../../domain/records/digest';
import { formatTimeAndDay } from '../../../domain/time/format';
import { useAppState } from '../../../store/storeContext';
import { useTimeContext } from '../hooks/useTimeContext';

export function UnmatchedArrivalOffer() {
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const time = useTimeContext();
  const arrival = useAppState(state => state.local.widget.unmatchedArrival);
  const digest = useAppState(state =>
    findDigest(state.digests, arrival?.destinationId),
  );
  if (!arrival || !digest) {
    return null;
  }
  const arrivalText = formatTimeAndDay(arrival.arriveAt, time.today, time);
  const dismissOffer = () =>
    runAction(transaction =>
      transaction.patchLocal('widget', { unmatchedArrival: null }),
    );
  return (
    <Notice
      tone="info"
      title={`When did you leave for ${digest.destination.name}?`}
      message={`You tapped Arrive on the widget at ${arrivalText}, but no trip was open.`}
      actions={[
        {
          label: 'Add departure',
          onPress: () => navigation.navigate('TripEdit', arrival),
        },
        { label: 'Dismiss', onPress: dismissOffer },
      ]}
    />
  );
}
