import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  content: { padding: SPACING.m },
  overview: { gap: 10, marginBottom: SPACING.s },
  nextCommute: {
    padding: SPACING.m,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.banner,
  },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // Keeps the 48-point target without making the header taller.
  headerLink: { marginVertical: -SPACING.sm, marginHorizontal: -SPACING.s },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
}));
