import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useEffect, useState } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

/** The button toggles within milliseconds, so a double tap would act twice. */
const DOUBLE_TAP_INTERVAL_MS = 700;

interface RecordButtonProps {
  isTravelling: boolean;
  onPress(): void;
  onLongPress(): void;
}

export function RecordButtonView({
  isTravelling,
  onPress,
  onLongPress,
}: RecordButtonProps) {
  const styles = useStyles();
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    const timeoutId = setTimeout(
      () => setIsLocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isLocked]);

  function handlePress(): void {
    setIsLocked(true);
    onPress();
  }

  return (
    <Touchable
      disabled={isLocked}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.button, isTravelling && styles.arriveButton]}
    >
      <Icon
        icon={isTravelling ? faFlagCheckered : faLocationArrow}
        size={22}
        color="onFill"
      />
      <Text variant="screenTitle" color="onFill">
        {isTravelling ? 'Arrive' : 'Leave'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginTop: SPACING.s,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentFill,
  },
  arriveButton: { backgroundColor: colors.successFill },
}));
