import type { Progress } from '../../../components/ProgressBar';

export type ExportTaskName = 'shareCsv' | 'saveCsv' | 'createBackup';
export type DataTaskName =
  ExportTaskName | 'pickImport' | 'undoImport' | 'restoreBackup';

export const FAILURE_TITLES: Record<DataTaskName, string> = {
  pickImport: 'This file cannot be imported',
  undoImport: 'Undo not finished',
  shareCsv: 'Trips not exported',
  saveCsv: 'File not saved',
  createBackup: 'Backup not saved',
  restoreBackup: 'Backup not restored',
};

export interface TaskControls<Name extends DataTaskName> {
  /** Null while no task is running. */
  progress: (Progress & { taskName: DataTaskName }) | null;
  onStartTask(taskName: Name): void;
}
