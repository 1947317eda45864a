import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppState, useToday } from '../../../store/storeContext';
import { createDestinationRows } from '../model/destinationRows';
import { DestinationListScreenView } from './DestinationListScreen.view';

export function DestinationListScreen() {
  const navigation = useNavigation();
  const digests = useAppState(state => state.digests);
  const timeSettings = useAppState(state => state.timeSettings);
  const today = useToday();
  const rows = useMemo(
    () => createDestinationRows(digests, today, timeSettings),
    [digests, today, timeSettings],
  );

  function openDestination(destinationId: string): void {
    navigation.navigate('Tabs', {
      screen: 'DestinationsTab',
      params: { screen: 'DestinationDetail', params: { destinationId } },
    });
  }

  return (
    <DestinationListScreenView
      rows={rows}
      onOpen={openDestination}
      onAdd={() => navigation.navigate('DestinationEdit', {})}
    />
  );
}
