import type { FallbackProps } from 'react-error-boundary';
import { useProgressTask } from '../../../components/hooks/useProgressTask';
import { FAILURE_TITLES } from '../data/dataTasks';
import { useFileExport } from '../data/useFileExport';
import { CrashScreenView } from './CrashScreen.view';

/** The error boundary's fallback. It renders outside the navigator. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { progress, runTask } = useProgressTask(FAILURE_TITLES);
  const tasks = useFileExport();
  return (
    <CrashScreenView
      progress={progress}
      onStartTask={taskName => runTask(taskName, tasks[taskName])}
      onRestart={() => resetErrorBoundary()}
    />
  );
}
