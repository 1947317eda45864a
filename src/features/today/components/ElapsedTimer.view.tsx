import { Text } from '../../../components/Text';
import { useBannerStyles } from './Banner.styles';

function Unit({ children }: { children: string }) {
  return (
    <Text variant="displayUnit" color="onFillSecondary">
      {children}
    </Text>
  );
}

/** Shows units, because "08:20" would read as a clock time. */
export function ElapsedTimerView({
  elapsedSeconds,
}: {
  elapsedSeconds: number;
}) {
  const styles = useBannerStyles();
  const hours = Math.floor(elapsedSeconds / 3600);
  const minutes = Math.floor(elapsedSeconds / 60) % 60;
  const parts =
    hours > 0
      ? { major: hours, majorUnit: ' h ', minor: minutes, minorUnit: ' min' }
      : {
          major: minutes,
          majorUnit: ' min ',
          minor: elapsedSeconds % 60,
          minorUnit: ' s',
        };
  return (
    <Text
      role="timer"
      variant="display"
      color="onFill"
      align="center"
      style={styles.figure}
    >
      {parts.major}
      <Unit>{parts.majorUnit}</Unit>
      {String(parts.minor).padStart(2, '0')}
      <Unit>{parts.minorUnit}</Unit>
    </Text>
  );
}
