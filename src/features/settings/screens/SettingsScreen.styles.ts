import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme/tokens';

export const SECTION_GAP = SPACING.l;

export const styles = StyleSheet.create({
  banner: { marginTop: 'auto' },
});
