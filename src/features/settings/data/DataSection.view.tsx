import { RowCard } from '../../../components/Card';
import type { DataTaskName, TaskControls } from './dataTasks';
import { TaskRowView } from './TaskRow.view';

export interface DataSectionViewProps extends TaskControls<DataTaskName> {
  /** Null when there is no import to undo. */
  lastImportSummary: string | null;
}

export function DataSectionView({
  lastImportSummary,
  ...controls
}: DataSectionViewProps) {
  return (
    <>
      <RowCard>
        <TaskRowView {...controls} taskName="pickImport" />
        {lastImportSummary !== null && (
          <TaskRowView
            {...controls}
            taskName="undoImport"
            description={lastImportSummary}
          />
        )}
        <TaskRowView {...controls} taskName="shareCsv" />
        <TaskRowView {...controls} taskName="saveCsv" />
      </RowCard>
      <RowCard>
        <TaskRowView {...controls} taskName="createBackup" />
        <TaskRowView {...controls} taskName="restoreBackup" />
      </RowCard>
    </>
  );
}
