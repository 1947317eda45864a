import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { RowLayout } from '../../../components/rows/RowLayout';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../domain/time/format';
import type { DetailModel } from '../model/detailModel';
import { useStyles } from '../screens/DestinationDetailScreen.styles';
import { BarChartView } from './BarChart.view';
import { FigureListView } from './FigureList.view';

const TREND_CHART_HEIGHT = 80;
const WEEKDAY_CHART_HEIGHT = 40;

export interface OverviewViewProps {
  model: DetailModel;
  onShowHistory(): void;
  onAddReturnTrip(): void;
  onStartFresh(): void;
  onUndoFreshStart(): void;
}

function SummaryCard({
  model: { summary, trendChart },
  onShowHistory,
}: Pick<OverviewViewProps, 'model' | 'onShowHistory'>) {
  const styles = useStyles();
  if (!summary || !trendChart) {
    return null;
  }
  const { tripCount, medianMinutes, slowestMinutes } = summary;
  return (
    <Card>
      <View style={styles.cardHeader}>
        <Text variant="title" role="heading" aria-level={2}>
          {tripCount === 1 ? 'Last trip' : `Last ${tripCount} trips`}
        </Text>
        <Button
          variant="link"
          label="See history"
          onPress={onShowHistory}
          style={styles.headerLink}
        />
      </View>
      <FigureListView
        figures={[
          { label: 'Median', value: formatDuration(medianMinutes) },
          { label: 'Slowest', value: formatDuration(slowestMinutes) },
        ]}
      />
      <Text variant="label" color="textLabel">
        {`80% of trips took ≤ ${summary.percentile80Minutes} min`}
      </Text>
      <BarChartView chart={trendChart} height={TREND_CHART_HEIGHT} />
    </Card>
  );
}

export function OverviewView({
  model,
  onShowHistory,
  onAddReturnTrip,
  onStartFresh,
  onUndoFreshStart,
}: OverviewViewProps) {
  const styles = useStyles();
  const { nextCommute, mapEstimate, weekdayChart } = model;
  return (
    <>
      <View accessible style={styles.nextCommute}>
        <Text variant="label" color="onFillSecondary">
          {nextCommute.caption}
        </Text>
        <Text variant="headline" color="onFill">
          {nextCommute.timeText}
        </Text>
        <Text variant="note" color="onFillSecondary">
          {nextCommute.detail}
        </Text>
      </View>
      {model.freshStartDateText !== null && (
        <Notice
          tone="info"
          icon={faRotateLeft}
          title={`Started fresh on ${model.freshStartDateText}`}
          actions={[
            { label: 'Count earlier trips again', onPress: onUndoFreshStart },
          ]}
        />
      )}
      <SummaryCard model={model} onShowHistory={onShowHistory} />
      {model.trackRecordText !== null && (
        <Card>
          <Text variant="title" role="heading" aria-level={2}>
            Track record
          </Text>
          <Text variant="note" color="textLabel">
            {model.trackRecordText}
          </Text>
          {weekdayChart && (
            <BarChartView chart={weekdayChart} height={WEEKDAY_CHART_HEIGHT} />
          )}
        </Card>
      )}
      {mapEstimate && (
        <RowCard>
          <RowLayout
            icon={faMapLocationDot}
            overline="Map estimate"
            title={mapEstimate.durationText}
            description={mapEstimate.ageText}
          />
        </RowCard>
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          isCompact
          label="Add return trip"
          onPress={onAddReturnTrip}
          style={styles.action}
        />
        {model.canStartFresh && (
          <Button
            variant="outline"
            isCompact
            label="Start fresh from today"
            onPress={onStartFresh}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}
