import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';
import { TONE_ICONS } from '../toneIcons';
import type { DialogOptions } from './overlayState';
import { useEntranceAnimation } from './useEntranceAnimation';
import { useModalBehavior } from './useModalBehavior';

interface DialogProps extends DialogOptions {
  onResolve(value: string | null): void;
}

export function Dialog({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  choices,
  cancelLabel,
  onResolve,
}: DialogProps) {
  const styles = useStyles();
  const entranceAnimation = useEntranceAnimation();
  const cancelDialog = () => onResolve(null);
  useModalBehavior(title, cancelDialog);
  const isPair = choices.length === 1;
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={styles.backdrop}
    >
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        alwaysBounceVertical={false}
      >
        <Animated.View style={[styles.dialog, entranceAnimation]}>
          <IconDisc icon={icon} tone={tone} />
          <Text variant="title" role="heading" aria-level={2} align="center">
            {title}
          </Text>
          <Text variant="note" color="textSecondary" align="center">
            {message}
          </Text>
          <View style={[styles.buttons, isPair && styles.buttonPair]}>
            {choices.map(({ value, label, variant }) => (
              <Button
                key={value}
                label={label}
                variant={variant}
                onPress={() => onResolve(value)}
                style={styles.button}
              />
            ))}
            <Button
              label={cancelLabel}
              variant="outline"
              onPress={cancelDialog}
              style={styles.button}
            />
          </View>
        </Animated.View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.dialogBackdrop,
  },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.m,
    paddingVertical: 2 * SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    alignItems: 'center',
    gap: SPACING.s,
    padding: SPACING.ml,
    paddingTop: SPACING.l,
    borderRadius: RADIUS.overlay,
    backgroundColor: colors.card,
  },
  buttons: { alignSelf: 'stretch', gap: SPACING.s, marginTop: SPACING.sm },
  buttonPair: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' },
}));
