import type { PinMapProps } from '../../../../src/services/pinMap';

export function DrawnMap(_props: PinMapProps) {
  return null;
}
