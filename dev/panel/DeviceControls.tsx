import { useStore } from 'zustand';
import { DEFAULT_ACCOUNT_ID } from '../standIns/conditions';
import type { Workbench } from '../workbench/createWorkbench';
import { Checkbox } from './controls';

const OTHER_ACCOUNT_ID = 'account-b';

export function DeviceControls({
  workbench: { options, phone, secondPhone },
}: {
  workbench: Workbench;
}) {
  const { isAppOpen, showsSecondPhone, isAndroid } = useStore(options);
  const { isOffline, accountId, isStorageFull } = useStore(phone.conditions);
  const isSecondOffline = useStore(
    secondPhone.conditions,
    state => state.isOffline,
  );
  const { isConsentRequired } = useStore(phone.adSlot.state);
  return (
    <fieldset>
      <legend>Device</legend>
      <div className="checkbox-grid">
        <Checkbox
          label="App open"
          value={isAppOpen}
          onChange={value => options.setState({ isAppOpen: value })}
        />
        <Checkbox
          label="Airplane mode"
          value={isOffline}
          onChange={value => phone.conditions.setState({ isOffline: value })}
        />
        <Checkbox
          label="Signed out"
          value={accountId === null}
          onChange={value =>
            phone.conditions.setState({
              accountId: value ? null : DEFAULT_ACCOUNT_ID,
            })
          }
        />
        <Checkbox
          label="Other account"
          value={accountId === OTHER_ACCOUNT_ID}
          onChange={value =>
            phone.conditions.setState({
              accountId: value ? OTHER_ACCOUNT_ID : DEFAULT_ACCOUNT_ID,
            })
          }
        />
        <Checkbox
          label="Storage full"
          value={isStorageFull}
          onChange={value =>
            phone.conditions.setState({ isStorageFull: value })
          }
        />
        <Checkbox
          label="Consent required"
          value={isConsentRequired}
          onChange={value =>
            phone.adSlot.state.setState({
              isConsentRequired: value,
              answer: null,
            })
          }
        />
        <Checkbox
          label="Android services"
          value={isAndroid}
          onChange={value => options.setState({ isAndroid: value })}
        />
        <Checkbox
          label="Show second phone"
          value={showsSecondPhone}
          onChange={value => options.setState({ showsSecondPhone: value })}
        />
        {showsSecondPhone && (
          <Checkbox
            label="Second is offline"
            value={isSecondOffline}
            onChange={value =>
              secondPhone.conditions.setState({ isOffline: value })
            }
          />
        )}
      </div>
    </fieldset>
  );
}
