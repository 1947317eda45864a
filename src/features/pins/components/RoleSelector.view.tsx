import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PinFields } from '../../../domain/records/destination';
import type { PinRole } from '../../../services/pinMap';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { getPin, PIN_ROLES, ROLE_LABELS } from '../model/pinDraft';
import { ROLE_COLORS } from '../model/roleColors';

interface RoleSelectorProps {
  pins: PinFields;
  selectedRole: PinRole;
  onSelect(role: PinRole): void;
}

export function RoleSelector({
  pins,
  selectedRole,
  onSelect,
}: RoleSelectorProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Pin to edit" style={styles.group}>
      {PIN_ROLES.map(role => {
        const pin = getPin(pins, role);
        const status = pin ? 'Placed' : 'Not placed';
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={`${ROLE_LABELS[role]}: ${status}`}
            aria-checked={role === selectedRole}
            onPress={() => onSelect(role)}
            style={[styles.option, role === selectedRole && styles.selected]}
          >
            <Icon
              icon={faLocationDot}
              color={pin ? ROLE_COLORS[role] : 'textSecondary'}
            />
            <View style={styles.texts}>
              <Text variant="label">{ROLE_LABELS[role]}</Text>
              <Text variant="caption" color="textLabel">
                {status}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  group: { flexDirection: hasLargeText ? 'column' : 'row', gap: SPACING.s },
  option: {
    flex: hasLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: 10,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
