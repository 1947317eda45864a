import type { StaticScreenProps } from '@react-navigation/native';
import type { PinFields } from '../../../domain/records/destination';
export function PinEditorScreen(
  _props: StaticScreenProps<{ destinationName: string; pins: PinFields }>,
) {
  return null;
}
