import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/Section';
import type { ExportTaskName, TaskControls } from '../data/dataTasks';
import { TaskRowView } from '../data/TaskRow.view';
import { SECTION_GAP } from './SettingsScreen.styles';

export interface CrashScreenViewProps extends TaskControls<ExportTaskName> {
  onRestart(): void;
}

export function CrashScreenView({
  onRestart,
  ...controls
}: CrashScreenViewProps) {
  return (
    <Screen>
      <ScreenHeader title="Leeway" />
      <ScrollBody gap={SECTION_GAP}>
        <EmptyState
          icon={faCircleExclamation}
          tone="danger"
          title="Something went wrong"
          message="Leeway could not show this screen. Your saved destinations and trips are safe."
          action={{ label: 'Back to Today', onPress: onRestart }}
        />
        <Section title="Keep a copy">
          <RowCard>
            <TaskRowView {...controls} taskName="shareCsv" />
            <TaskRowView {...controls} taskName="saveCsv" />
            <TaskRowView {...controls} taskName="createBackup" />
          </RowCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
