import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { useScrollToError } from '../../../components/fields/useScrollToError';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ProgressBar, type Progress } from '../../../components/ProgressBar';
import { RowLayout } from '../../../components/rows/RowLayout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/formatCount';
import {
  DestinationChooserView,
  type DestinationChooserViewProps,
} from '../components/DestinationChooser.view';
import { ImportSummaryView } from '../components/ImportSummary.view';
import { SkippedRowsView } from '../components/SkippedRows.view';
import type { PreviewModel } from '../model/previewModel';
import { FOOTER_PADDING, useStyles } from './ImportScreen.styles';

export interface PreviewFormViewProps extends DestinationChooserViewProps {
  fileName: string;
  model: PreviewModel;
  /** Trips whose row names no destination. */
  unnamedTripCount: number;
  /** False when the chooser alone decides where the trips go. */
  hasNamedTrips: boolean;
  /** Null unless the import is running. */
  progress: Progress | null;
  /** Null when the file settled the date order. */
  onChangeDateOrder: (() => void) | null;
  onImport(): void;
  onChooseFile(): void;
  onBack(): void;
}

function DestinationSection(props: PreviewFormViewProps) {
  const { model, unnamedTripCount, hasNamedTrips } = props;
  return (
    <Section title="Where they go">
      {unnamedTripCount > 0 && (
        <>
          <Text variant="note" color="textSecondary">
            The file names no destination for{' '}
            {formatCount(unnamedTripCount, 'trip')}.
          </Text>
          <DestinationChooserView {...props} />
        </>
      )}
      {hasNamedTrips && model.destinationRows.length > 0 && (
        <RowCard>
          {model.destinationRows.map(({ isNew, ...content }, index) => (
            <RowLayout key={index} {...content}>
              {isNew && <Badge tone="info" label="New" />}
            </RowLayout>
          ))}
        </RowCard>
      )}
    </Section>
  );
}

function Footer({ model, progress, onImport }: PreviewFormViewProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + FOOTER_PADDING;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {progress ? (
        <ProgressBar {...progress} />
      ) : (
        <Button
          label={`Import ${formatCount(model.tripCount, 'trip')}`}
          onPress={onImport}
        />
      )}
    </View>
  );
}

function Details(props: PreviewFormViewProps) {
  const { model, unnamedTripCount, onChangeDateOrder, onChooseFile } = props;
  const styles = useStyles();
  return (
    <>
      {model.tripCount + unnamedTripCount > 0 && (
        <DestinationSection {...props} />
      )}
      {model.skippedRows.length > 0 && (
        <SkippedRowsView rows={model.skippedRows} />
      )}
      {model.latestTripRows.length > 0 && (
        <Section title="Latest trips">
          <RowCard>
            {model.latestTripRows.map((content, index) => (
              <RowLayout key={index} {...content} />
            ))}
          </RowCard>
        </Section>
      )}
      <View style={styles.fileActions}>
        <Text variant="note" color="textSecondary">
          {model.columnSummary}
        </Text>
        {onChangeDateOrder && (
          <Button
            variant="outline"
            label="Change the date order"
            onPress={onChangeDateOrder}
          />
        )}
        <Button
          variant="outline"
          label="Choose another file"
          onPress={onChooseFile}
        />
      </View>
    </>
  );
}

export function PreviewFormView(props: PreviewFormViewProps) {
  const { fileName, model, form, progress, onBack } = props;
  const styles = useStyles();
  const { scrollRef, contentRef, getFieldRef } = useScrollToError(form, [
    'name',
  ]);
  return (
    <Screen>
      <ScreenHeader title="Import trips" onBack={onBack} />
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} style={styles.sections}>
          <ImportSummaryView fileName={fileName} model={model} />
          {!progress && <Details {...props} fieldsRef={getFieldRef('name')} />}
        </View>
      </ScrollBody>
      {model.tripCount > 0 && <Footer {...props} />}
    </Screen>
  );
}
