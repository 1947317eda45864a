import { Text } from '../../../components/Text';
import type { ColorRole } from '../../../theme/colorRole';
import { useBannerStyles } from './Banner.styles';

interface ClockFigureViewProps {
  clockTime: string;
  color: ColorRole;
}

/** Sets AM or PM smaller than the digits, so that the time fits one line. */
export function ClockFigureView({ clockTime, color }: ClockFigureViewProps) {
  const styles = useBannerStyles();
  const [digits, dayPeriod] = clockTime.split(' ');
  return (
    <Text variant="display" color={color} style={styles.figure}>
      {digits}
      {dayPeriod !== undefined && (
        <Text variant="displayUnit" color={color}>{` ${dayPeriod}`}</Text>
      )}
    </Text>
  );
}
