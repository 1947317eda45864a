import { createStyles } from '../../src/theme/createStyles';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../src/theme/tokens';

const touchTarget = {
  minHeight: MIN_TOUCH_SIZE,
  justifyContent: 'center',
  paddingHorizontal: SPACING.m,
} as const;

export const useStyles = createStyles(({ colors, getTextStyle }) => ({
  field: { ...touchTarget, minHeight: CONTROL_HEIGHT },
  pressed: { opacity: 0.6 },
  backdrop: { flex: 1, backgroundColor: colors.sheetBackdrop },
  dismissArea: { flex: 1 },
  sheet: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
  },
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.lineFaint,
  },
  title: {
    ...getTextStyle('strong'),
    flex: 1,
    color: colors.text,
    textAlign: 'center',
  },
  button: touchTarget,
  buttonLabel: { ...getTextStyle('body'), color: colors.accent },
}));
