import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { Section } from '../../../components/Section';
import type { DestinationDigest } from '../../../domain/records/digest';
import type { Trip } from '../../../domain/records/trip';
import type { LocalDate } from '../../../domain/time/calendar';
import type { TimeSettings } from '../../../domain/time/format';
import { HistoryCell } from '../components/HistoryCell';
import {
  HistoryFooterView,
  type HistoryStatus,
} from '../components/HistoryFooter.view';
import { HistoryRowView } from '../components/HistoryRow.view';
import {
  OverviewView,
  type OverviewViewProps,
} from '../components/Overview.view';
import { createHistoryRow } from '../model/historyRow';
import { useStyles } from './DestinationDetailScreen.styles';

export interface DestinationDetailScreenViewProps extends Omit<
  OverviewViewProps,
  'onShowHistory'
> {
  digest: DestinationDigest;
  trips: Trip[];
  historyStatus: HistoryStatus;
  today: LocalDate;
  timeSettings: TimeSettings;
  onLoadNextPage(): void;
  onRetry(): void;
  onOpenTrip(tripId: string): void;
  onAddPastTrip(): void;
  onEdit(): void;
  onBack(): void;
}

/** Anchoring the first row would push a newly added trip above the viewport. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getTripKey = (trip: Trip) => trip.id;

export function DestinationDetailScreenView({
  digest: { destination, tripCount },
  trips,
  historyStatus,
  today,
  timeSettings,
  onLoadNextPage,
  onRetry,
  onOpenTrip,
  onAddPastTrip,
  onEdit,
  onBack,
  ...overview
}: DestinationDetailScreenViewProps) {
  const styles = useStyles();
  const prefersReducedMotion = useReducedMotion();
  const listRef = useRef<FlashListRef<Trip>>(null);
  const overviewRef = useRef<View>(null);

  function scrollToHistory(): void {
    overviewRef.current?.measure((_x, _y, _width, height) =>
      listRef.current?.scrollToOffset({
        offset: height + styles.content.padding,
        animated: !prefersReducedMotion,
      }),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={destination.name} onBack={onBack}>
        <IconButton
          icon={faPen}
          label="Edit destination"
          color="accent"
          onPress={onEdit}
        />
      </ScreenHeader>
      <FlashList
        ref={listRef}
        data={trips}
        keyExtractor={getTripKey}
        CellRendererComponent={HistoryCell}
        renderItem={({ item: trip }) => (
          <HistoryRowView
            row={createHistoryRow(trip, destination, today, timeSettings)}
            onPress={() => onOpenTrip(trip.id)}
          />
        )}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onEndReached={onLoadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View ref={overviewRef} style={styles.overview}>
              <OverviewView {...overview} onShowHistory={scrollToHistory} />
            </View>
            <Section
              title="History"
              count={tripCount > 0 ? tripCount : undefined}
              action={{ label: 'Add past trip', onPress: onAddPastTrip }}
            />
          </>
        }
        ListFooterComponent={
          <HistoryFooterView status={historyStatus} onRetry={onRetry} />
        }
      />
    </Screen>
  );
}
