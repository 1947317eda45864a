import { xor } from 'es-toolkit/array/xor';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FieldMessage } from '../../../components/fields/FieldMessage';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { listWeekdaysFrom, type Weekday } from '../../../domain/time/calendar';
import { formatWeekday } from '../../../domain/time/format';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';

/** The narrowest screen that fits seven 48-point targets and the gutters. */
const SINGLE_ROW_MIN_WIDTH = 360;

interface WeekdayPickerViewProps {
  weekdays: Weekday[];
  firstWeekday: Weekday;
  error?: string;
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPickerView({
  weekdays,
  firstWeekday,
  error,
  onChange,
}: WeekdayPickerViewProps) {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { width } = useSafeAreaFrame();
  const hasTwoRows = hasLargeText || width < SINGLE_ROW_MIN_WIDTH;
  return (
    <View role="group" aria-label="Days you go">
      <Text variant="caption" color="textLabel" style={styles.label}>
        Days you go
      </Text>
      <View style={styles.days}>
        {listWeekdaysFrom(firstWeekday).map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(weekdays, [weekday]).sort())}
              style={[styles.day, hasTwoRows ? styles.wide : styles.narrow]}
            >
              <View style={[styles.tile, isSelected && styles.selected]}>
                <Text
                  variant="caption"
                  color={isSelected ? 'onFill' : 'textLabel'}
                >
                  {formatWeekday(weekday, 'short')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { paddingHorizontal: SPACING.xs, marginBottom: SPACING.xs },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
  },
  day: { padding: 3 },
  narrow: { flex: 1 },
  wide: { width: '25%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));
