import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/formatCount';
import type { PreviewModel } from '../model/previewModel';
import { useStyles } from '../screens/ImportScreen.styles';

interface ImportSummaryViewProps {
  fileName: string;
  model: PreviewModel;
}

export function ImportSummaryView({
  fileName,
  model: { tripCount, duplicateCount, dateRange, skippedRows },
}: ImportSummaryViewProps) {
  const styles = useStyles();
  const emptyReason =
    duplicateCount > 0
      ? 'Every trip in this file is already in Leeway.'
      : 'No row of this file is a valid trip.';
  return (
    <Card style={styles.summary}>
      <Text variant="label" color="textSecondary">
        {fileName}
      </Text>
      <Text variant="figure" color={tripCount > 0 ? 'accent' : 'text'}>
        {tripCount > 0
          ? `${formatCount(tripCount, 'trip')} to add`
          : 'Nothing to add'}
      </Text>
      <Text variant="note" color="textSecondary">
        {tripCount > 0 ? dateRange : emptyReason}
      </Text>
      {duplicateCount + skippedRows.length > 0 && (
        <View style={styles.badges}>
          {duplicateCount > 0 && (
            <Badge
              tone="neutral"
              label={`${formatCount(duplicateCount, 'duplicate')} left out`}
            />
          )}
          {skippedRows.length > 0 && (
            <Badge
              tone="warning"
              label={`${formatCount(skippedRows.length, 'row')} skipped`}
            />
          )}
        </View>
      )}
    </Card>
  );
}
