import { createStore, type StoreApi } from 'zustand/vanilla';
import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import type { AdConsentState, AdSlot } from '../../src/services/adSlot';
import type { Conditions } from './conditions';

type ConsentAnswer = Extract<AdConsentState, 'obtained' | 'required'>;

export function PlaceholderBanner() {
  return (
    <Card>
      <Text variant="caption" color="textSecondary" align="center">
        Advertisement placeholder
      </Text>
    </Card>
  );
}

export function createPlaceholderAdSlot(conditions: StoreApi<Conditions>) {
  const state = createStore<{
    isConsentRequired: boolean;
    answer: ConsentAnswer | null;
  }>(() => ({
    isConsentRequired: false,
    answer: null,
  }));
  /** `submit` is set while the consent form is open. */
  const form = createStore<{
    submit: ((answer: ConsentAnswer) => void) | null;
  }>(() => ({ submit: null }));

  const showForm = () =>
    new Promise<AdConsentState>(resolve =>
      form.setState({
        submit(answer) {
          form.setState({ submit: null });
          state.setState({ answer });
          resolve(answer);
        },
      }),
    );

  const adSlot: AdSlot = {
    async requestConsent() {
      const { isConsentRequired, answer } = state.getState();
      return isConsentRequired ? (answer ?? showForm()) : 'notRequired';
    },
    showPrivacyChoices: showForm,
    async loadBanner() {
      if (conditions.getState().isOffline) {
        throw new Error('Banners are unavailable offline');
      }
      return PlaceholderBanner;
    },
  };
  return { ...adSlot, state, form };
}
