import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { View } from 'react-native';
import { Icon, type IconDefinition } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { findLargerRadius, findSmallerRadius } from '../model/pinDraft';

interface RadiusStepperProps {
  radiusM: number;
  onChange(radiusM: number): void;
}

interface StepButtonProps extends Pick<RadiusStepperProps, 'onChange'> {
  icon: IconDefinition;
  label: string;
  /** Undefined at the end of the range. */
  nextRadiusM: number | undefined;
}

function StepButton({ icon, label, nextRadiusM, onChange }: StepButtonProps) {
  const styles = useStyles();
  const isDisabled = nextRadiusM === undefined;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={isDisabled ? undefined : () => onChange(nextRadiusM)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={16} color="text" />
    </Touchable>
  );
}

export function RadiusStepper({ radiusM, onChange }: RadiusStepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          Detection radius
        </Text>
        <Text variant="strong">{`${radiusM} m`}</Text>
      </View>
      <StepButton
        icon={faMinus}
        label="Smaller radius"
        nextRadiusM={findSmallerRadius(radiusM)}
        onChange={onChange}
      />
      <StepButton
        icon={faPlus}
        label="Larger radius"
        nextRadiusM={findLargerRadius(radiusM)}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  texts: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  disabled: { opacity: 0.45 },
}));
