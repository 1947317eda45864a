import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { ProgressBar } from '../../../components/ProgressBar';
import { ActionRow } from '../../../components/rows/ActionRow';
import type { RowContent } from '../../../components/rows/RowLayout';
import type { DataTaskName, TaskControls } from './dataTasks';

const ROW_CONTENTS: Record<DataTaskName, RowContent> = {
  pickImport: {
    icon: faFileImport,
    title: 'Import trips',
    description: 'From a spreadsheet’s CSV file',
  },
  undoImport: { icon: faRotateLeft, title: 'Undo last import' },
  shareCsv: {
    icon: faArrowUpFromBracket,
    title: 'Export as CSV',
    description: 'Share every trip',
  },
  saveCsv: {
    icon: faFileArrowDown,
    title: 'Save to file',
    description: 'The same CSV, in your files',
  },
  createBackup: {
    icon: faBoxArchive,
    title: 'Back up',
    description: 'All destinations and trips',
  },
  restoreBackup: {
    icon: faClockRotateLeft,
    title: 'Restore from backup',
    description: 'From iPhone or Android',
  },
};

interface TaskRowViewProps<
  Name extends DataTaskName,
> extends TaskControls<Name> {
  taskName: Name;
  description?: string;
}

/** A row that starts a task, and is replaced by the task's progress. */
export function TaskRowView<Name extends DataTaskName>({
  taskName,
  description = ROW_CONTENTS[taskName].description,
  progress,
  onStartTask,
}: TaskRowViewProps<Name>) {
  if (progress?.taskName === taskName) {
    return <ProgressBar label={progress.label} percent={progress.percent} />;
  }
  const { icon, title } = ROW_CONTENTS[taskName];
  return (
    <ActionRow
      icon={icon}
      title={title}
      description={description}
      disabled={progress !== null}
      onPress={() => onStartTask(taskName)}
    />
  );
}
