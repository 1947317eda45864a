import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';

export const useBannerStyles = createStyles(({ colors }) => ({
  content: { alignItems: 'center', gap: SPACING.xs },
  figure: { fontVariant: ['tabular-nums'] },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.m,
    paddingVertical: 6,
    borderRadius: RADIUS.overlay,
    backgroundColor: colors.bannerInset,
  },
  urgentPill: { backgroundColor: colors.tones.warning.background },
  sourceButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -SPACING.s,
  },
  departure: { marginTop: SPACING.s },
  progress: {
    flexDirection: 'row',
    gap: 6,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  step: {
    width: 44,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
    opacity: 0.3,
  },
  completedStep: { opacity: 1 },
}));
