import { View } from 'react-native';
import { Button } from '../../../components/Button';
import type { FormBinding } from '../../../components/fields/formBinding';
import { TimeField } from '../../../components/fields/TimeField';
import { sortWeekdays } from '../../../domain/time/calendar';
import {
  formatLocalTime,
  formatWeekday,
  type TimeSettings,
} from '../../../domain/time/format';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';
import {
  setWeekdayTarget,
  type DestinationFormValues,
} from '../model/destinationForm';
import { listTargetExceptions } from '../model/destinationText';

interface WeekdayTargetsViewProps {
  form: FormBinding<DestinationFormValues>;
  timeSettings: TimeSettings;
}

export function WeekdayTargetsView({
  form: { values, onChange },
  timeSettings,
}: WeekdayTargetsViewProps) {
  const styles = useStyles();
  const { firstWeekday, uses24HourClock } = timeSettings;
  return (
    <>
      <View style={styles.grid}>
        {sortWeekdays(values.weekdays, firstWeekday).map(weekday => (
          <TimeField
            key={weekday}
            label={`${formatWeekday(weekday, 'long')}s`}
            value={values.weekdayTargets[weekday] ?? values.targetArrival}
            uses24HourClock={uses24HourClock}
            onChange={time =>
              onChange({
                weekdayTargets: setWeekdayTarget(values, weekday, time),
              })
            }
            style={styles.field}
          />
        ))}
      </View>
      {listTargetExceptions(values, timeSettings).length > 0 && (
        <Button
          variant="link"
          label={`Use ${formatLocalTime(values.targetArrival, uses24HourClock)} every day`}
          onPress={() => onChange({ weekdayTargets: {} })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.s,
  },
  field: { width: hasLargeText ? '100%' : '48%' },
}));
