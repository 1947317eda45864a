import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import type { IconDefinition } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconDisc icon={icon} tone={tone} />
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text variant="note" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.xxl },
  summary: { alignItems: 'center', gap: SPACING.s, marginBottom: SPACING.xs },
});
