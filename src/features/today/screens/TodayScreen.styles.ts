import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

const CARD_OVERLAP = SPACING.ml;
const CARD_GAP = 10;

export const useStyles = createStyles(({ colors }) => ({
  statusBarFill: { backgroundColor: colors.banner },
  content: { flexGrow: 1 },
  // Extends the banner into the area that an iOS overscroll reveals.
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: colors.banner,
  },
  // The banner takes the spare height, which keeps the button near the thumb.
  banner: {
    flexGrow: 1,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingBottom: CARD_OVERLAP + SPACING.m,
    backgroundColor: colors.banner,
  },
  bannerHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.m,
  },
  bannerBody: {
    flexGrow: 1,
    minHeight: 170,
    justifyContent: 'center',
    paddingTop: SPACING.s,
  },
  body: {
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SPACING.m,
    paddingBottom: CARD_GAP,
  },
  // No vertical padding: the height is 0 without notices.
  notices: {
    paddingHorizontal: SPACING.m,
    marginBottom: SPACING.m - CARD_GAP,
    gap: CARD_GAP,
  },
  card: {
    gap: 0,
    paddingHorizontal: SPACING.ml,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.hero,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.s,
  },
}));
