import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { registerBackgroundTasks } from './platform/backgroundTasks';
import { createServices } from './platform/createServices';
import { App } from './src/app/App';
import { startRuntime } from './src/store/runtime/runtime';

// Started at module load because background tasks mount no component.
const services = createServices();
const runtime = startRuntime(services);
registerBackgroundTasks(runtime, services);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
