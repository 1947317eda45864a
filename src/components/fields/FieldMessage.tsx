import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
}

export function FieldMessage({ hint, error }: FieldMessageProps) {
  useAnnouncement(error);
  if (error === undefined && hint === undefined) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color={error ? 'danger' : 'textSecondary'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 6, paddingHorizontal: SPACING.xs },
});
