import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors, textScale }) => ({
  fields: { gap: SPACING.m },
  dateTime: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 176 * textScale },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * textScale },
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentTint,
  },
  groupLabel: { paddingHorizontal: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
}));
