import { useStore } from 'zustand';
import { AppContent } from '../../src/app/AppContent';
import type { BrowserPhone } from '../phone/browserPhone';
import type { Workbench } from './createWorkbench';
import { useColorSchemeOption } from './useColorSchemeOption';
import { Viewport, type ViewportProps } from './Viewport';

interface PhoneScreenProps extends ViewportProps {
  workbench: Workbench;
  phone: BrowserPhone;
}

/** Stands for the form that an ad vendor's library presents natively. */
function ConsentForm({ phone }: { phone: BrowserPhone }) {
  const { submit } = useStore(phone.adSlot.form);
  return (
    submit && (
      <div className="consent-backdrop">
        <div role="dialog" aria-label="Ad consent" className="consent-form">
          <h2>Ad consent</h2>
          <p>May Leeway show one banner at the bottom of Settings?</p>
          <div className="button-row">
            <button onClick={() => submit('required')}>Decline</button>
            <button onClick={() => submit('obtained')}>Accept</button>
          </div>
        </div>
      </div>
    )
  );
}

export function PhoneScreen({
  workbench,
  phone,
  ...viewport
}: PhoneScreenProps) {
  const { runtime } = useStore(phone.app.state);
  const textScale = useStore(workbench.options, options => options.textScale);
  const colorScheme = useColorSchemeOption(workbench);
  return (
    <Viewport {...viewport}>
      {runtime ? (
        <AppContent
          runtime={runtime}
          appearance={{ colorScheme, textScale, width: viewport.width }}
        />
      ) : (
        <p className="closed-app">
          Leeway is closed. The widget and notifications still work.
        </p>
      )}
      <ConsentForm phone={phone} />
    </Viewport>
  );
}
