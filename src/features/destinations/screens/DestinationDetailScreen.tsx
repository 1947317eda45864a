import type { StaticScreenProps } from '@react-navigation/native';

export function DestinationDetailScreen(
  _props: StaticScreenProps<{ destinationId: string }>,
) {
  return null;
}
