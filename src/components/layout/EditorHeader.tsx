import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ScreenHeader } from './ScreenHeader';

interface EditorHeaderProps {
  title: string;
  saveLabel?: string;
  onBack(): void;
  onSave(): void;
}

export function EditorHeader({
  title,
  saveLabel = 'Save',
  onBack,
  onSave,
}: EditorHeaderProps) {
  return (
    <ScreenHeader title={title} onBack={onBack}>
      <Touchable onPress={() => onSave()} style={styles.save}>
        <Text variant="headerTitle" color="accent">
          {saveLabel}
        </Text>
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  save: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
