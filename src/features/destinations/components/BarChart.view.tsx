import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { Chart } from '../model/charts';

const MAX_COLUMN_PERCENT = 20;
const MAX_BAR_PERCENT = 9;
const BAR_TO_COLUMN_RATIO = 0.68;
const MIN_BAR_HEIGHT = 2;
const MUTED_BAR_OPACITY = 0.5;
const MARKER_STROKE_WIDTH = 1.5;
const LEGEND_LINE_WIDTH = 18;
/** Digits that fit across the narrowest screen at the default text size. */
const MAX_VALUE_DIGIT_COUNT = 30;

function MarkerLine({ y }: { y: number }) {
  const { colors } = useTheme();
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={colors.text}
      strokeWidth={MARKER_STROKE_WIDTH}
      strokeDasharray="4 3"
    />
  );
}

export function BarChartView({
  chart: { title, bars, marker, spokenSummary },
  height,
}: {
  chart: Chart;
  height: number;
}) {
  const { colors, textScale } = useTheme();
  const maxBarMinutes = Math.max(...bars.map(bar => bar.minutes));
  const maxMinutes = Math.max(maxBarMinutes, marker?.minutes ?? 0);
  const toHeight = (minutes: number) =>
    Math.max(
      MIN_BAR_HEIGHT,
      ((height - MARKER_STROKE_WIDTH) * minutes) / maxMinutes,
    );
  const columnPercent = Math.min(MAX_COLUMN_PERCENT, 100 / bars.length);
  const barPercent = Math.min(
    MAX_BAR_PERCENT,
    columnPercent * BAR_TO_COLUMN_RATIO,
  );
  const isHighlighted = (minutes: number) =>
    marker ? minutes > marker.minutes : minutes === maxBarMinutes;
  const digitCount = bars.length * String(maxBarMinutes).length;
  const showsValues = digitCount * textScale <= MAX_VALUE_DIGIT_COUNT;
  return (
    <View accessible role="img" aria-label={spokenSummary} style={styles.chart}>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <Svg width="100%" height={height}>
        {bars.map(({ key, minutes }, index) => (
          <Rect
            key={key}
            x={`${(index + 0.5) * columnPercent - barPercent / 2}%`}
            y={height - toHeight(minutes)}
            width={`${barPercent}%`}
            height={toHeight(minutes)}
            rx={RADIUS.xs}
            fill={colors.accent}
            fillOpacity={isHighlighted(minutes) ? 1 : MUTED_BAR_OPACITY}
          />
        ))}
        {marker && <MarkerLine y={height - toHeight(marker.minutes)} />}
      </Svg>
      <View style={styles.columns}>
        {bars.map(({ key, minutes, label }) => (
          <View key={key} style={{ width: `${columnPercent}%` }}>
            {showsValues && (
              <Text variant="tab" color="textLabel" align="center">
                {minutes}
              </Text>
            )}
            {label !== undefined && (
              <Text variant="tab" color="textSecondary" align="center">
                {label}
              </Text>
            )}
          </View>
        ))}
      </View>
      {marker && (
        <View style={styles.legend}>
          <Svg width={LEGEND_LINE_WIDTH} height={MARKER_STROKE_WIDTH}>
            <MarkerLine y={MARKER_STROKE_WIDTH / 2} />
          </Svg>
          <Text variant="caption" color="textLabel">
            {marker.label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  columns: { flexDirection: 'row' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
});
