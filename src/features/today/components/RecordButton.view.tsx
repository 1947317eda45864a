import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

interface RecordButtonProps {
  isTravelling: boolean;
  isLocked: boolean;
  onPress(): void;
  onLongPress(): void;
}

export function RecordButtonView({
  isTravelling,
  isLocked,
  onPress,
  onLongPress,
}: RecordButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      disabled={isLocked}
      onPress={onPress}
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
