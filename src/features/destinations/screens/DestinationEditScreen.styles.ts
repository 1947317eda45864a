import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  fields: { gap: SPACING.m },
  switchGroup: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
}));
