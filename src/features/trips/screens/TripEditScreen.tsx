import type { StaticScreenProps } from '@react-navigation/native';

export function TripEditScreen(
  _props: StaticScreenProps<
    { tripId: string } | { destinationId: string; arriveAt?: number }
  >,
) {
  return null;
}
