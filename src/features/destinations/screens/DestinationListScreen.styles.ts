import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';

export const CARD_GAP = 10;

export const useStyles = createStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  figures: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.lineFaint,
  },
}));
