import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ComponentType } from 'react';
import type { AdConsentState, AdSlot } from '../../../services/adSlot';
import { useStore } from '../../../store/storeContext';

/** The only user of `AdSlot`. A banner loads after consent, or not at all. */
export function useAdBanner() {
  const store = useStore();
  const [consentState, setConsentState] = useState<AdConsentState>('unknown');
  const [Banner, setBanner] = useState<ComponentType | null>(null);

  const loadAfterConsent = useCallback(
    async (obtainConsent: (adSlot: AdSlot) => Promise<AdConsentState>) => {
      const { adSlot } = store.services;
      if (!adSlot) {
        return;
      }
      setBanner(null);
      try {
        const adConsentState = await obtainConsent(adSlot);
        setConsentState(adConsentState);
        await store.transact(transaction =>
          transaction.patchLocal('installation', { adConsentState }),
        );
        if (adConsentState === 'obtained' || adConsentState === 'notRequired') {
          const LoadedBanner = await adSlot.loadBanner();
          setBanner(() => LoadedBanner);
        }
      } catch {
        // A failure, such as being offline, leaves the slot collapsed.
      }
    },
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      loadAfterConsent(adSlot => adSlot.requestConsent());
    }, [loadAfterConsent]),
  );

  const hasPrivacyChoices =
    consentState === 'required' || consentState === 'obtained';
  return {
    Banner,
    showPrivacyChoices: hasPrivacyChoices
      ? () => loadAfterConsent(adSlot => adSlot.showPrivacyChoices())
      : null,
  };
}
