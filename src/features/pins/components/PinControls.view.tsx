import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { MAX_PIN_LABEL_LENGTH } from '../../../domain/records/pin';
import { SPACING } from '../../../theme/tokens';
import type { EditorState } from '../model/editorState';
import { getPin, ROLE_LABELS } from '../model/pinDraft';
import { ERROR_TEXTS } from '../model/pinText';

export interface PinControlsProps {
  state: EditorState;
  onChangeLabel(label: string): void;
  onUsePosition(): void;
  onRemove(): void;
  onOpenSettings(): void;
}

/** The controls of the selected pin. */
export function PinControls({
  state: { pins, selectedRole, locatingRole, error },
  onChangeLabel,
  onUsePosition,
  onRemove,
  onOpenSettings,
}: PinControlsProps) {
  const pin = getPin(pins, selectedRole);
  const isLocating = locatingRole !== null;
  return (
    <>
      {pin && (
        <TextField
          label={`${ROLE_LABELS[selectedRole]} label`}
          placeholder={selectedRole === 'origin' ? 'Such as Home' : undefined}
          value={pin.label}
          maxLength={MAX_PIN_LABEL_LENGTH}
          returnKeyType="done"
          onChangeText={onChangeLabel}
        />
      )}
      {error && (
        <Notice
          tone="danger"
          {...ERROR_TEXTS[error]}
          actions={
            error === 'permissionDenied'
              ? [{ label: 'Open settings', onPress: onOpenSettings }]
              : []
          }
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          isCompact
          icon={faLocationCrosshairs}
          label={isLocating ? 'Finding you…' : 'Use my position'}
          aria-busy={isLocating}
          disabled={isLocating}
          onPress={onUsePosition}
          style={styles.positionButton}
        />
        {pin && (
          <IconButton
            icon={faTrashCan}
            label={`Remove ${selectedRole} pin`}
            color="danger"
            onPress={onRemove}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.s },
  positionButton: { flex: 1 },
});
