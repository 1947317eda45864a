import type { Ref } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import type { FormBinding } from '../../../components/fields/formBinding';
import { TextField } from '../../../components/fields/TextField';
import { TimeField } from '../../../components/fields/TimeField';
import { OptionList } from '../../../components/rows/OptionList';
import type { Destination } from '../../../domain/records/destination';
import { NEW_DESTINATION, type ChoiceValues } from '../model/choiceForm';
import { useStyles } from '../screens/ImportScreen.styles';

export interface DestinationChooserViewProps {
  destinations: Pick<Destination, 'id' | 'name'>[];
  form: FormBinding<ChoiceValues>;
  uses24HourClock: boolean;
  fieldsRef?: Ref<View>;
}

export function DestinationChooserView({
  destinations,
  form: { values, errors, onChange },
  uses24HourClock,
  fieldsRef,
}: DestinationChooserViewProps) {
  const styles = useStyles();
  return (
    <RowCard>
      {destinations.length > 0 && (
        <OptionList
          label="Destination"
          options={[
            ...destinations.map(({ id, name }) => ({ value: id, title: name })),
            { value: NEW_DESTINATION, title: 'A new destination' },
          ]}
          selectedValue={values.selection}
          onSelect={selection => onChange({ selection })}
        />
      )}
      {values.selection === NEW_DESTINATION && (
        <View ref={fieldsRef} style={styles.fields}>
          <TextField
            label="Name"
            value={values.name}
            error={errors.name?.message}
            autoCapitalize="words"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={name => onChange({ name })}
          />
          <TimeField
            label="Target arrival"
            value={values.targetArrival}
            error={errors.targetArrival?.message}
            uses24HourClock={uses24HourClock}
            onChange={targetArrival => onChange({ targetArrival })}
          />
        </View>
      )}
    </RowCard>
  );
}
