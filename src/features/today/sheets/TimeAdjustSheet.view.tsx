import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/formatCount';
import { formatClockTime, formatDuration } from '../../../domain/time/format';
import {
  countClockMinutes,
  MINUTE_MS,
  type Instant,
} from '../../../domain/time/units';
import { SPACING } from '../../../theme/tokens';
import { ClockFigureView } from '../components/ClockFigure.view';
import type { TimeContext } from '../model/timeContext';

const STEP_MINUTES = [-15, -5, -1, 1, 5];

export interface TimeAdjustSheetViewProps {
  tap: 'leave' | 'arrive';
  earliest: Instant;
  time: TimeContext;
  onConfirm(instant: Instant): void;
  onClose(): void;
}

export function TimeAdjustSheetView({
  tap,
  earliest,
  time,
  onConfirm,
  onClose,
}: TimeAdjustSheetViewProps) {
  const [instant, setInstant] = useState(time.now);
  const minutesAgo = countClockMinutes(instant, time.now);
  const clockTime = formatClockTime(instant, time);

  function adjustBy(minutes: number): void {
    const adjusted = clamp(instant + minutes * MINUTE_MS, earliest, time.now);
    setInstant(adjusted);
    AccessibilityInfo.announceForAccessibility(formatClockTime(adjusted, time));
  }

  return (
    <Sheet title={`When did you ${tap}?`} onClose={onClose}>
      <View style={styles.readout}>
        <ClockFigureView clockTime={clockTime} color="text" />
        <Text variant="label" color="textSecondary">
          {minutesAgo <= 0 ? 'Just now' : `${formatDuration(minutesAgo)} ago`}
        </Text>
      </View>
      <View style={styles.steps}>
        {STEP_MINUTES.map(minutes => (
          <Button
            key={minutes}
            variant="secondary"
            isCompact
            label={`${minutes < 0 ? '−' : '+'}${Math.abs(minutes)}`}
            aria-label={`${formatCount(Math.abs(minutes), 'minute')} ${minutes < 0 ? 'earlier' : 'later'}`}
            disabled={minutes < 0 ? instant <= earliest : instant >= time.now}
            onPress={() => adjustBy(minutes)}
            style={styles.step}
          />
        ))}
      </View>
      <Button
        label={`${tap === 'leave' ? 'I left' : 'I arrived'} at ${clockTime}`}
        onPress={() => onConfirm(instant)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingVertical: SPACING.s },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  step: { flexGrow: 1, paddingHorizontal: 0 },
});
