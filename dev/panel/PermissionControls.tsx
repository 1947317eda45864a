import { useStore } from 'zustand';
import type { BrowserPhone } from '../phone/browserPhone';
import { Select } from './controls';

export function PermissionControls({
  phone: { notifier, location },
}: {
  phone: BrowserPhone;
}) {
  const notifierState = useStore(notifier.state);
  const locationState = useStore(location.state);
  return (
    <fieldset>
      <legend>Permissions</legend>
      <Select
        label="Notification permission"
        options={[
          ['undetermined', 'On request'],
          ['granted', 'Granted'],
          ['denied', 'Denied'],
        ]}
        value={notifierState.permission}
        onChange={permission => notifier.state.setState({ permission })}
      />
      <Select
        label="Exact alarm permission"
        options={[
          ['notApplicable', 'Not needed'],
          ['granted', 'Granted'],
          ['denied', 'Denied'],
        ]}
        value={notifierState.exactAlarmPermission}
        onChange={exactAlarmPermission =>
          notifier.state.setState({ exactAlarmPermission })
        }
      />
      <Select
        label="Location permission"
        options={[
          ['undetermined', 'On request'],
          ['always', 'Always'],
          ['whenInUse', 'When in use'],
          ['denied', 'Denied'],
        ]}
        value={locationState.permission}
        onChange={permission =>
          location.state.setState({
            permission,
            grantsRequests: permission === 'undetermined',
          })
        }
      />
    </fieldset>
  );
}
