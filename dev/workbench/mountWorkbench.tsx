import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import '../fonts.css';
import { createWorkbench, type Workbench } from './createWorkbench';
import './workbench.css';
import { BarePage, WorkbenchPage } from './WorkbenchPage';

export function mountWorkbench(): Workbench {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with id "root"');
  }
  // Detaches inactive tabs, which is the default on phones.
  enableScreens();
  const workbench = createWorkbench();
  const Page = new URLSearchParams(location.search).has('bare')
    ? BarePage
    : WorkbenchPage;
  createRoot(rootElement).render(<Page workbench={workbench} />);
  return workbench;
}
