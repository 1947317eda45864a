import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';

export const FOOTER_PADDING = SPACING.sm;

export const useStyles = createStyles(({ colors }) => ({
  sections: { gap: SPACING.l },
  fileActions: { gap: SPACING.sm },
  summary: { gap: SPACING.xs, padding: SPACING.ml },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
    marginTop: SPACING.s,
  },
  fields: {
    gap: SPACING.m,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.sm,
  },
  footer: {
    paddingHorizontal: SPACING.m,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
