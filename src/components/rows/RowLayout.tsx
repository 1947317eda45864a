import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { IconDefinition } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

export interface RowContent {
  icon?: IconDefinition;
  /** A small label above `title`, which is then set in bold. */
  overline?: string;
  title: string;
  description?: string;
}

/** `children` is the trailing element. */
export function RowLayout({
  icon,
  overline,
  title,
  description,
  children,
}: PropsWithChildren<RowContent>) {
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {icon && !hasLargeText && <IconDisc icon={icon} size={36} />}
      <View style={styles.texts}>
        {overline !== undefined && (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text variant={overline === undefined ? 'body' : 'strong'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="note" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
