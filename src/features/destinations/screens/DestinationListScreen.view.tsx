import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { View } from 'react-native';
import { useCardStyles } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { BadgeListView } from '../components/BadgeList.view';
import { FigureListView } from '../components/FigureList.view';
import type { DestinationRow } from '../model/destinationRows';
import { CARD_GAP, useStyles } from './DestinationListScreen.styles';

export interface DestinationListScreenViewProps {
  rows: DestinationRow[];
  onOpen(destinationId: string): void;
  onAdd(): void;
}

function DestinationCard({
  row,
  onPress,
}: {
  row: DestinationRow;
  onPress(): void;
}) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  return (
    <Touchable onPress={onPress} style={cardStyles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="title">{row.name}</Text>
          <Text variant="note" color="textSecondary">
            {row.scheduleText}
          </Text>
        </View>
        <Icon icon={faChevronRight} size={14} />
      </View>
      <BadgeListView badges={row.badges} />
      <View style={styles.figures}>
        <FigureListView
          figures={[
            { label: 'Target', value: row.targetText },
            { label: 'Typical', value: row.medianText ?? 'Not yet' },
            { label: 'Recorded', value: row.tripCountText },
          ]}
        />
      </View>
    </Touchable>
  );
}

export function DestinationListScreenView({
  rows,
  onOpen,
  onAdd,
}: DestinationListScreenViewProps) {
  return (
    <Screen>
      <ScreenHeader title="Destinations">
        <IconButton
          icon={faPlus}
          label="Add destination"
          color="accent"
          onPress={onAdd}
        />
      </ScreenHeader>
      <ScrollBody gap={CARD_GAP}>
        {rows.map(row => (
          <DestinationCard
            key={row.id}
            row={row}
            onPress={() => onOpen(row.id)}
          />
        ))}
        {rows.length === 0 && (
          <EmptyState
            icon={faLocationDot}
            title="No destinations yet"
            message="Add a place you go to often and the time you need to be there."
            action={{ label: 'Set up a destination', onPress: onAdd }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
