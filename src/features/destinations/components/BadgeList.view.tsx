import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';

export type BadgeContent = ComponentProps<typeof Badge>;

export function BadgeListView({ badges }: { badges: BadgeContent[] }) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
