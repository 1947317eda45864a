import { View } from 'react-native';
import { DividedList } from '../../../components/DividedList';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Commute } from '../../../domain/advice/commute';
import {
  getDurationMinutes,
  getTripTimeZone,
} from '../../../domain/records/trip';
import { formatDuration, formatLocalDate } from '../../../domain/time/format';
import { toLocalDateTime } from '../../../domain/time/timeZone';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { explainLeaveTime } from '../model/leaveTimeExplanation';
import type { TimeContext } from '../model/timeContext';

export interface SourceSheetViewProps {
  commute: Commute;
  time: TimeContext;
  onOpenTrip(tripId: string): void;
  onClose(): void;
}

export function SourceSheetView({
  commute,
  time,
  onOpenTrip,
  onClose,
}: SourceSheetViewProps) {
  const styles = useStyles();
  const { estimate } = commute;
  const trips = estimate?.source === 'trips' ? estimate.trips : [];
  const maxMinutes = Math.max(...trips.map(getDurationMinutes));
  return (
    <Sheet title="Why this time?" onClose={onClose}>
      <Text variant="note" color="textLabel">
        {explainLeaveTime(commute, time)}
      </Text>
      <DividedList>
        {trips.map(trip => {
          const minutes = getDurationMinutes(trip);
          const isDeciding = minutes === estimate?.minutes;
          const { date } = toLocalDateTime(
            trip.departAt,
            getTripTimeZone(trip),
          );
          return (
            <Touchable
              key={trip.id}
              accessibilityHint="Edits this trip"
              onPress={() => onOpenTrip(trip.id)}
              style={styles.row}
            >
              <Text variant="note" color="textLabel" style={styles.date}>
                {formatLocalDate(date, 'EEE d MMM')}
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    isDeciding && styles.decidingBar,
                    { width: `${(100 * minutes) / maxMinutes}%` },
                  ]}
                />
              </View>
              <Text
                variant="label"
                color={isDeciding ? 'accent' : 'text'}
                align="right"
                style={styles.duration}
              >
                {formatDuration(minutes)}
              </Text>
            </Touchable>
          );
        })}
      </DividedList>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
  date: { width: hasLargeText ? '55%' : '30%' },
  track: { flex: 1, display: hasLargeText ? 'none' : 'flex' },
  bar: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.lineStrong,
  },
  decidingBar: { backgroundColor: colors.accent },
  duration: { width: hasLargeText ? '40%' : '24%' },
}));
