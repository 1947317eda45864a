import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';
import { formatClockTime } from '../../src/domain/time/format';
import { createStyles } from '../../src/theme/createStyles';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { RADIUS, SPACING } from '../../src/theme/tokens';
import type { Workbench } from '../workbench/createWorkbench';
import { useClockTime } from '../workbench/useClockTime';
import { useColorSchemeOption } from '../workbench/useColorSchemeOption';

function Widget({
  workbench,
  size,
}: {
  workbench: Workbench;
  size: 'small' | 'medium';
}) {
  const styles = useStyles();
  const { widgetHost } = workbench.phone;
  const time = useClockTime(workbench.clock);
  useStore(widgetHost.state);
  const display = widgetHost.getDisplay();
  if (!display) {
    return null;
  }
  const isTravelling = display.mode === 'travelling';
  const content = isTravelling
    ? {
        ...display.trip,
        caption: 'Left at',
        headline: formatClockTime(display.trip.departAt, time),
        details: [],
      }
    : display.entry;
  const hasClockTime = isTravelling || display.entry.kind === 'suggestion';
  return (
    <View
      role="group"
      aria-label={`${size} size`}
      style={[styles.widget, styles[size]]}
    >
      <View style={styles.texts}>
        <Text variant="label" color="accent" numberOfLines={1}>
          {content.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {content.caption}
        </Text>
        <Text variant={hasClockTime ? 'headline' : 'label'}>
          {content.headline}
        </Text>
        {size === 'medium' &&
          content.details.map(detail => (
            <Text key={detail} variant="caption" color="textSecondary">
              {detail}
            </Text>
          ))}
      </View>
      {content.destinationId !== null && (
        <Button
          label={isTravelling ? 'Arrive' : 'Leave'}
          isCompact
          onPress={widgetHost.pressButton}
          style={[styles.button, isTravelling && styles.arriveButton]}
        />
      )}
    </View>
  );
}

/** Both sizes, drawn from the snapshot that the app published. */
export function WidgetPreview({ workbench }: { workbench: Workbench }) {
  return (
    <section aria-label="Widget" className="panel">
      <h2>Widget</h2>
      <ThemeProvider colorScheme={useColorSchemeOption(workbench)} width={360}>
        <div className="wallpaper">
          <Widget workbench={workbench} size="medium" />
          <Widget workbench={workbench} size="small" />
        </div>
      </ThemeProvider>
    </section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  widget: {
    padding: 14,
    gap: SPACING.s,
    borderRadius: RADIUS.overlay,
    backgroundColor: colors.card,
  },
  small: { width: 164, minHeight: 164 },
  medium: { minHeight: 140, flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
  button: { minWidth: 96 },
  arriveButton: { backgroundColor: colors.successFill },
}));
