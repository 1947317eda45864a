import type { ComponentType } from 'react';

export const AD_CONSENT_STATES = [
  'unknown',
  'required',
  'obtained',
  'notRequired',
] as const;
export type AdConsentState = (typeof AD_CONSENT_STATES)[number];

export interface AdSlot {
  /** Shows the consent form where one is required; resolves when it closes. */
  requestConsent(): Promise<AdConsentState>;
  /** Reopens the consent form. */
  showPrivacyChoices(): Promise<AdConsentState>;
  /** Rejects when no banner is available. */
  loadBanner(): Promise<ComponentType>;
}
