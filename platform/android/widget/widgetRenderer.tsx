import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import type { Instant } from '../../../src/domain/time/units';
import NativeLeewayAlarm from '../../specs/NativeLeewayAlarm.android';
import { WIDGET_NAMES, type WidgetSize } from '../nativeNames';
import { WidgetView } from './Widget.view';
import type { WidgetContent } from './widgetContent';

/** Resolves with the number of widgets of `size` on the home screen. */
async function renderWidgetsOfSize(
  content: WidgetContent,
  size: WidgetSize,
): Promise<number> {
  const widgets = await getWidgetInfo(WIDGET_NAMES[size]);
  for (const { widgetName, widgetId, height } of widgets) {
    const props = {
      content,
      size,
      height,
      systemTextScale: PixelRatio.getFontScale(),
    };
    await requestWidgetUpdateById({
      widgetName,
      widgetId,
      renderWidget: () => ({
        light: <WidgetView {...props} colorScheme="light" />,
        dark: <WidgetView {...props} colorScheme="dark" />,
      }),
    });
  }
  return widgets.length;
}

export async function renderWidgets(
  content: WidgetContent,
  redrawAt: Instant | null,
): Promise<void> {
  const smallCount = await renderWidgetsOfSize(content, 'small');
  const mediumCount = await renderWidgetsOfSize(content, 'medium');
  if (smallCount + mediumCount > 0 && redrawAt !== null) {
    NativeLeewayAlarm?.scheduleRefresh(redrawAt);
  } else {
    NativeLeewayAlarm?.cancelRefresh();
  }
}
