import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import type { PickerProps } from '../../src/services/pickers';
import { IosPickerSheet, type PickerOptions } from './IosPickerSheet';
import { useStyles } from './pickers.styles';

interface PickerFieldProps extends PickerProps<Date> {
  options: PickerOptions;
}

export function PickerField({
  accessibilityLabel,
  value,
  displayText,
  onChange,
  colorScheme,
  textStyle,
  options,
}: PickerFieldProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setIsSheetOpen(true);
    } else {
      DateTimePickerAndroid.open({
        ...options,
        value,
        onValueChange: (_event, selection) => onChange(selection),
      });
    }
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: displayText }}
        onPress={openPicker}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text style={textStyle}>{displayText}</Text>
      </Pressable>
      {isSheetOpen && (
        <IosPickerSheet
          title={accessibilityLabel}
          initialValue={value}
          options={options}
          colorScheme={colorScheme}
          onCancel={() => setIsSheetOpen(false)}
          onConfirm={selection => {
            setIsSheetOpen(false);
            onChange(selection);
          }}
        />
      )}
    </>
  );
}
