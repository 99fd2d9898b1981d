import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { createServices } from './services/createServices';

/**
 * Android can recreate its activity, and with it the root, while a capture or an upload goes on. A
 * second set of services would overwrite that work, so started ones last as long as the process.
 */
function createProcessServices(adapters) {
  const services = createServices(adapters);
  let isStarted = false;
  return {
    ...services,
    async start() {
      if (!isStarted) {
        await services.start();
        isStarted = true;
      }
    },
    async stop() {
      if (!isStarted) {
        await services.stop();
      }
    },
  };
}

/** Registers the root component. `createAdapters` receives the native side's initial props. */
export function registerApp(createAdapters) {
  let services;

  function Root(initialProps) {
    services ??= createProcessServices(createAdapters(initialProps));
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
