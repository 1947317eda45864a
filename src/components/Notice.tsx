import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  tone: Tone;
  icon?: IconDefinition;
  title: string;
  message?: string;
  actions?: ButtonAction[];
}

/** An inline message or question. The danger tone is announced. */
export function Notice({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
}: NoticeProps) {
  const { colors } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError ? title : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        styles.notice,
        {
          backgroundColor: colors.tones[tone].background,
          borderColor: colors.line,
        },
      ]}
    >
      <View style={styles.header}>
        <Icon icon={icon} color={tone} />
        <Text variant="label" color={tone}>
          {title}
        </Text>
      </View>
      {message !== undefined && (
        <Text variant="note" color="textLabel">
          {message}
        </Text>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="outline"
              isCompact
              {...action}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: SPACING.sm,
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
    marginTop: SPACING.xs,
  },
  action: { flexGrow: 1 },
});
