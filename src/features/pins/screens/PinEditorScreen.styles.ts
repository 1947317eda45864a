import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

export const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  map: { flex: 1, backgroundColor: colors.page },
  hintArea: {
    position: 'absolute',
    top: SPACING.s,
    left: SPACING.s,
    right: SPACING.s,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  // The panel never overlaps the map, whose legal notice must stay visible.
  panelBelowMap: {
    flexGrow: 0,
    maxHeight: '58%',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  panelContent: { padding: SPACING.m, gap: SPACING.sm },
}));
