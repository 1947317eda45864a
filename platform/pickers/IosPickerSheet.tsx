import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorScheme } from '../../src/theme/palette';
import { TEXT_VARIANTS } from '../../src/theme/tokens';
import { useStyles } from './pickers.styles';

export interface PickerOptions {
  mode: 'date' | 'time';
  timeZoneName: string;
  /** Android only. iOS follows the system setting. */
  is24Hour?: boolean;
  minimumDate?: Date;
  maximumDate?: Date;
}

interface IosPickerSheetProps {
  title: string;
  initialValue: Date;
  options: PickerOptions;
  colorScheme: ColorScheme;
  onCancel(): void;
  onConfirm(value: Date): void;
}

const MAX_HEADER_TEXT_SCALE = TEXT_VARIANTS.screenTitle.maxScale;

function HeaderButton({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        style={styles.buttonLabel}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Used instead of the compact picker, whose target is under 48 points high. */
export function IosPickerSheet({
  title,
  initialValue,
  options,
  colorScheme,
  onCancel,
  onConfirm,
}: IosPickerSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(initialValue);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable
          accessible={false}
          onPress={onCancel}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <HeaderButton label="Cancel" onPress={onCancel} />
            <Text
              accessibilityRole="header"
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <HeaderButton label="Done" onPress={() => onConfirm(value)} />
          </View>
          <DateTimePicker
            {...options}
            display="spinner"
            themeVariant={colorScheme}
            value={value}
            onValueChange={(_event, selection) => setValue(selection)}
          />
        </View>
      </View>
    </Modal>
  );
}
