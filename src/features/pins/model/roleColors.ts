import type { PinRole } from '../../../services/pinMap';
import type { ColorRole } from '../../../theme/colorRole';

export const ROLE_COLORS: Record<PinRole, ColorRole> = {
  origin: 'success',
  destination: 'accent',
};
