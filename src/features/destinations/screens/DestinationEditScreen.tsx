import type { StaticScreenProps } from '@react-navigation/native';
import type { PinFields } from '../../../domain/records/destination';
export function DestinationEditScreen(
  _props: StaticScreenProps<{
    destinationId?: string;
    returnFromId?: string;
    editedPins?: PinFields;
  }>,
) {
  return null;
}
