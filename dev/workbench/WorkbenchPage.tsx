import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { ControlPanel } from '../panel/ControlPanel';
import { NotificationTray } from '../panel/NotificationTray';
import { WidgetPreview } from '../panel/WidgetPreview';
import type { Workbench } from './createWorkbench';
import { PhoneScreen } from './PhoneScreen';

const FRAME_WIDTH = 390;
const FRAME_MARGIN = 52;
const FRAME_INSETS = { top: 36, right: 0, bottom: 16, left: 0 };

export function BarePage({ workbench }: { workbench: Workbench }) {
  const { width, height } = useWindowDimensions();
  return (
    <main>
      <section aria-label="Phone">
        <PhoneScreen
          workbench={workbench}
          phone={workbench.phone}
          width={width}
          height={height}
        />
      </section>
    </main>
  );
}

export function WorkbenchPage({ workbench }: { workbench: Workbench }) {
  const showsSecondPhone = useStore(
    workbench.options,
    options => options.showsSecondPhone,
  );
  const height = clamp(useWindowDimensions().height - FRAME_MARGIN, 640, 844);
  const screenProps = {
    workbench,
    width: FRAME_WIDTH,
    height,
    insets: FRAME_INSETS,
  };
  return (
    <main className="workbench">
      <section aria-label="Phone" className="phone-frame">
        <PhoneScreen {...screenProps} phone={workbench.phone} />
      </section>
      {showsSecondPhone && (
        <section aria-label="Second phone" className="phone-frame">
          <PhoneScreen {...screenProps} phone={workbench.secondPhone} />
        </section>
      )}
      <div className="panels">
        <ControlPanel workbench={workbench} />
        <div className="panel-column">
          <WidgetPreview workbench={workbench} />
          <NotificationTray workbench={workbench} />
        </div>
      </div>
    </main>
  );
}
