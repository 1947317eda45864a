import { createRoot } from 'react-dom/client';
import './fonts.css';
import { createWorkbench } from './workbench/createWorkbench';
import './workbench/workbench.css';
import { BarePage, WorkbenchPage } from './workbench/WorkbenchPage';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
const Page = new URLSearchParams(location.search).has('bare')
  ? BarePage
  : WorkbenchPage;
createRoot(rootElement).render(<Page workbench={createWorkbench()} />);
