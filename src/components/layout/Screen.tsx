import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface ScreenProps {
  /** Editors are white; other screens are pale grey. */
  surface?: 'page' | 'card';
}

/**
 * An edge-to-edge Android window does not resize for the keyboard, so it is
 * padded here. On iOS, `ScrollBody` adjusts its own insets.
 */
export function Screen({
  surface = 'page',
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={styles[surface]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  card: { flex: 1, backgroundColor: colors.card },
}));
