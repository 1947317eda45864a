import type { Ref } from 'react';
import { View } from 'react-native';
import type { FormBinding } from '../../../components/fields/formBinding';
import { TextField } from '../../../components/fields/TextField';
import type { DestinationFormValues } from '../model/destinationForm';

interface MinutesFieldViewProps {
  form: FormBinding<DestinationFormValues>;
  name: 'reminderLeadMin' | 'manualEstimateMin' | 'arriveEarlyMin';
  label: string;
  hint: string;
  placeholder?: string;
  ref?: Ref<View>;
}

export function MinutesFieldView({
  form: { values, errors, onChange },
  name,
  ref,
  ...texts
}: MinutesFieldViewProps) {
  return (
    <View ref={ref}>
      <TextField
        {...texts}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={values[name]}
        error={errors[name]?.message}
        onChangeText={text => onChange({ [name]: text })}
      />
    </View>
  );
}
