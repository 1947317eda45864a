import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useSingleFlight } from '../../../components/hooks/useSingleFlight';
import {
  disableDetection,
  enableDetection,
} from '../../../store/location/detectionActions';
import { requestDetectionPermissions } from '../../../store/location/detectionPermissions';
import { selectRegionPlan } from '../../../store/location/detectionSelectors';
import { useAppState, useStore } from '../../../store/storeContext';
import { DetectionSectionView } from './DetectionSection.view';

export function DetectionSection() {
  const store = useStore();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const runExclusive = useSingleFlight();
  const { location, notifier, regionMonitor } = store.services;
  const { maxRegionCount } = regionMonitor;
  const detection = useAppState(state => state.local.detection);
  const { hasRegistrationError } = useAppState(state => state.locationStatus);
  const { permission } = useAppState(state => state.notificationStatus);
  const omittedDestinations = useAppState(
    useShallow(
      state => selectRegionPlan(state, maxRegionCount).omittedDestinations,
    ),
  );

  async function turnDetectionOn(): Promise<void> {
    const offReason = await requestDetectionPermissions(store);
    await runAction(transaction =>
      offReason
        ? disableDetection(transaction, offReason)
        : enableDetection(transaction),
    );
  }

  const turnDetectionOff = () => runAction(disableDetection);

  return (
    <DetectionSectionView
      isOn={detection.detectionOn}
      offReason={detection.offReason}
      hasRegistrationError={hasRegistrationError}
      areNotificationsDenied={permission === 'denied'}
      maxRegionCount={maxRegionCount}
      omittedNames={omittedDestinations.map(({ name }) => name)}
      onChange={isOn => runExclusive(isOn ? turnDetectionOn : turnDetectionOff)}
      onClearOffReason={turnDetectionOff}
      onOpenDestinations={() =>
        navigation.navigate('Tabs', {
          screen: 'DestinationsTab',
          params: { screen: 'DestinationList', pop: true },
        })
      }
      onOpenLocationSettings={() => location.openLocationSettings()}
      onOpenNotificationSettings={() => notifier.openNotificationSettings()}
    />
  );
}
