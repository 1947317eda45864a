import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { formatDate } from '../../../domain/time/format';
import type { Instant } from '../../../domain/time/units';
import { findActiveTrip } from '../../../domain/trips/tripState';
import { useAppState, useStore } from '../../../store/storeContext';
import { ElapsedTimer } from '../components/ElapsedTimer';
import { DetectionPrompts } from '../detection/DetectionPrompts';
import { useDoubleTapLock } from '../hooks/useDoubleTapLock';
import { useTimeContext } from '../hooks/useTimeContext';
import { useTripRecording } from '../hooks/useTripRecording';
import { createTodayModel } from '../model/todayModel';
import { ConnectingTripOffer } from '../notices/ConnectingTripOffer';
import { StorageNotices } from '../notices/StorageNotices';
import { TripReviews } from '../notices/TripReviews';
import { UnmatchedArrivalOffer } from '../notices/UnmatchedArrivalOffer';
import { TodaySheets } from '../sheets/TodaySheets';
import { TodayScreenView, type TodaySheet } from './TodayScreen.view';

export function TodayScreen({
  route,
}: StaticScreenProps<{ addedDestinationId: string } | undefined>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { clock } = useStore().services;
  const digests = useAppState(state => state.digests);
  const isForeground = useAppState(state => state.isForeground);
  const time = useTimeContext();
  const { startTrip, endTrip } = useTripRecording();
  const { isLocked, lockTaps } = useDoubleTapLock();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<TodaySheet | null>(null);

  const model = useMemo(
    () => createTodayModel(digests, selectedId, time),
    [digests, selectedId, time],
  );

  // A manual selection lasts until a trip starts or ends, or the app is left.
  const activeTripId = findActiveTrip(digests)?.id;
  useEffect(
    () => setSelectedId(null),
    [activeTripId, isForeground, time.today],
  );

  const addedDestinationId = route.params?.addedDestinationId ?? null;
  useEffect(() => setSelectedId(addedDestinationId), [addedDestinationId]);

  // The widget, a notification or sync can start or end a trip under a sheet.
  useEffect(() => setSheet(null), [activeTripId]);

  function recordAt(instant: Instant): void {
    if (model?.banner.kind === 'trip') {
      endTrip(instant);
    } else if (model) {
      startTrip(model.digest.destination.id, instant);
    }
  }

  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <TodayScreenView
        dateText={formatDate(time.today, time.today)}
        model={model}
        Timer={ElapsedTimer}
        isLocked={isLocked}
        onRecord={() => {
          lockTaps();
          recordAt(clock.now());
        }}
        onOpenSheet={setSheet}
        onAddDestination={() => navigation.navigate('DestinationEdit', {})}
      >
        <StorageNotices />
        <ConnectingTripOffer
          onStart={destinationId => {
            lockTaps();
            startTrip(destinationId, clock.now());
          }}
        />
        <DetectionPrompts />
        <TripReviews />
        <UnmatchedArrivalOffer />
      </TodayScreenView>
      {model && sheet && (
        <TodaySheets
          sheet={sheet}
          model={model}
          onSelectDestination={setSelectedId}
          onRecordAt={recordAt}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
