import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionProps {
  title: string;
  count?: number;
  action?: ButtonAction;
}

export function Section({
  title,
  count,
  action,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="label" color="textSecondary">
            {count.toLocaleString('en-US')}
          </Text>
        )}
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.s,
  },
  action: { marginLeft: 'auto' },
});
