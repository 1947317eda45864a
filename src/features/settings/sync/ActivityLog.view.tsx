import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

const COLLAPSED_ITEM_COUNT = 3;

export interface ActivityItem {
  message: string;
  time: string;
}

export function ActivityLogView({ items }: { items: ActivityItem[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <View style={styles.log}>
      <Text variant="label" color="textLabel" role="heading" aria-level={3}>
        Recent activity
      </Text>
      {visibleItems.map((item, index) => (
        <View key={index} accessible>
          <Text variant="note">{item.message}</Text>
          <Text variant="caption" color="textSecondary">
            {item.time}
          </Text>
        </View>
      ))}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? 'Show less' : `Show all ${items.length}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: SPACING.s, paddingVertical: SPACING.sm },
});
