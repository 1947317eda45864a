import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

/** Explains the preceding row of a `RowCard`. */
export function NoteRow({ children }: PropsWithChildren) {
  return (
    <Text variant="note" color="textSecondary" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.sm },
});
