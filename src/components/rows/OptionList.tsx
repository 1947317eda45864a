import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/tokens';
import { DividedList } from '../DividedList';
import { Touchable } from '../Touchable';
import { RowLayout, type RowContent } from './RowLayout';

export interface Option<Value> extends RowContent {
  value: Value;
}

interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

export function OptionList<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <DividedList role="radiogroup" aria-label={label}>
      {options.map(({ value, ...content }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
        >
          <RowLayout {...content}>
            <View
              style={[styles.radio, value === selectedValue && styles.selected]}
            />
          </RowLayout>
        </Touchable>
      ))}
    </DividedList>
  );
}

const useStyles = createStyles(({ colors }) => ({
  radio: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.controlInactive,
  },
  selected: { borderWidth: 7, borderColor: colors.accent },
}));
