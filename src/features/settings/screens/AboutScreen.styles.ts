import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  identity: { alignItems: 'center', gap: 0, paddingVertical: SPACING.l },
  appIcon: {
    padding: SPACING.sm,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.accentFill,
  },
}));
