import { useProgressTask } from '../../../components/hooks/useProgressTask';
import { useAppState } from '../../../store/storeContext';
import { describeImport } from './dataDialogs';
import { DataSectionView } from './DataSection.view';
import { FAILURE_TITLES } from './dataTasks';
import { useFileExport } from './useFileExport';
import { useFileImport } from './useFileImport';

export function DataSection() {
  const lastImport = useAppState(state => state.local.imports.history.at(-1));
  const { progress, runTask } = useProgressTask(FAILURE_TITLES);
  const tasks = { ...useFileImport(), ...useFileExport() };
  return (
    <DataSectionView
      lastImportSummary={lastImport ? describeImport(lastImport) : null}
      progress={progress}
      onStartTask={taskName => runTask(taskName, tasks[taskName])}
    />
  );
}
