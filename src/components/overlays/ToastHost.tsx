import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles } from '../../theme/createStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TONE_ICONS } from '../toneIcons';
import { useAnnouncement } from '../useAnnouncement';
import type { ToastOptions } from './overlayState';
import { useEntranceAnimation } from './useEntranceAnimation';

const MESSAGE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 5000;
/** Reaching the action by swiping takes longer than tapping it. */
const SCREEN_READER_ACTION_DURATION_MS = 20_000;

/** The library's slide ignores the reduced-motion setting. */
const NO_SLIDE_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastHostProps extends ToastOptions {
  onHide(): void;
}

async function getDurationMs(hasAction: boolean): Promise<number> {
  if (!hasAction) {
    return MESSAGE_DURATION_MS;
  }
  // react-native-web cannot detect a screen reader and always reports one.
  const usesScreenReader =
    Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
  return usesScreenReader
    ? SCREEN_READER_ACTION_DURATION_MS
    : ACTION_DURATION_MS;
}

function ToastCard({ tone, message, action, onHide }: ToastHostProps) {
  const styles = useStyles();
  const entranceAnimation = useEntranceAnimation();
  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }
  return (
    <Animated.View role="status" style={[styles.card, entranceAnimation]}>
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={handleActionPress}
        />
      )}
    </Animated.View>
  );
}

/** Mounted per toast, so that a hidden toast leaves no focusable action. */
export function ToastHost(props: ToastHostProps) {
  const { message, action, onHide } = props;
  const topOffset = useSafeAreaInsets().top + SPACING.s;
  const hasAction = action !== undefined;
  useAnnouncement(action ? `${message}. ${action.label} available.` : message);

  useEffect(() => {
    Toast.show({ autoHide: false });
    const timeoutId = getDurationMs(hasAction).then(durationMs =>
      setTimeout(onHide, durationMs),
    );
    return () => {
      timeoutId.then(clearTimeout);
    };
  }, [hasAction, onHide]);

  const renderCard = () => <ToastCard {...props} />;
  return (
    <Toast
      type="card"
      config={{ card: renderCard }}
      topOffset={topOffset}
      animationConfig={NO_SLIDE_ANIMATION}
      onHide={onHide}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    marginHorizontal: SPACING.m,
    paddingLeft: SPACING.m,
    paddingRight: SPACING.s,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: SPACING.s },
}));
