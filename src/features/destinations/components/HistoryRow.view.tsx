import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { useCardStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';
import type { HistoryRow } from '../model/historyRow';
import { BadgeListView } from './BadgeList.view';

interface HistoryRowViewProps {
  row: HistoryRow;
  onPress(): void;
}

export function HistoryRowView({ row, onPress }: HistoryRowViewProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  return (
    <Touchable
      accessibilityHint="Edits this trip"
      onPress={onPress}
      style={[cardStyles.card, styles.row]}
    >
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.times}>
            <Text variant="label">{row.dateText}</Text>
            <Text variant="note" color="textSecondary">
              {row.timesText}
            </Text>
          </View>
          {row.durationText !== null && (
            <Text
              variant="strong"
              color={row.isCounted ? 'text' : 'textSecondary'}
            >
              {row.durationText}
            </Text>
          )}
        </View>
        <Icon icon={faChevronRight} size={14} />
      </View>
      {row.note !== '' && (
        <Text variant="note" color="textLabel">
          {row.note}
        </Text>
      )}
      <BadgeListView badges={row.badges} />
    </Touchable>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  row: {
    gap: 6,
    marginBottom: SPACING.s,
    paddingVertical: SPACING.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: hasLargeText ? 'stretch' : 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.s,
  },
  times: { flexShrink: 1 },
}));
