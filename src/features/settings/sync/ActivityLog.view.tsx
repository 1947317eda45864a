import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

const COLLAPSED_ITEM_COUNT = 2;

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
    <Card>
      <Text variant="label" color="textLabel" role="heading" aria-level={3}>
        Recent activity
      </Text>
      {visibleItems.map((item, index) => (
        <View key={index} accessible>
          <Text variant="caption" color="textSecondary">
            {item.time}
          </Text>
          <Text variant="note">{item.message}</Text>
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
    </Card>
  );
}
