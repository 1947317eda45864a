import { useStore } from 'zustand';
import { loadSampleTrips } from '../sampleTrips';
import type { Workbench } from '../workbench/createWorkbench';
import { ClockControls } from './ClockControls';
import { Select } from './controls';
import { DeviceControls } from './DeviceControls';
import { MovementControls } from './MovementControls';
import { PermissionControls } from './PermissionControls';

export function ControlPanel({ workbench }: { workbench: Workbench }) {
  const { clock, options, phone } = workbench;
  const { colorScheme, textScale } = useStore(options);
  return (
    <section aria-label="Controls" className="panel">
      <button
        className="primary"
        onClick={() => phone.app.runTask(({ store }) => loadSampleTrips(store))}
      >
        Load sample trips
      </button>
      <ClockControls clock={clock} />
      <DeviceControls workbench={workbench} />
      <MovementControls phone={phone} />
      <PermissionControls phone={phone} />
      <fieldset>
        <legend>Appearance</legend>
        <Select
          label="Theme"
          options={[
            ['system', 'System'],
            ['light', 'Light'],
            ['dark', 'Dark'],
          ]}
          value={colorScheme}
          onChange={value => options.setState({ colorScheme: value })}
        />
        <Select
          label="Text size"
          options={[
            [1, '100%'],
            [1.3, '130%'],
            [2, '200%'],
          ]}
          value={textScale}
          onChange={value => options.setState({ textScale: value })}
        />
      </fieldset>
    </section>
  );
}
