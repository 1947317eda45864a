import { mountWorkbench } from './workbench/mountWorkbench';

mountWorkbench();
