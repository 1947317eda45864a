import { z } from 'zod';
import { AD_CONSENT_STATES } from '../../services/adSlot';

export const installationStateSchema = z.object({
  /** Assigned when this device first writes a trip. */
  deviceId: z.string().nullable().default(null),
  adConsentState: z.enum(AD_CONSENT_STATES).default('unknown'),
  /** Quarantined documents whose notice the user has dismissed. */
  acknowledgedQuarantineCount: z.int().default(0),
});
