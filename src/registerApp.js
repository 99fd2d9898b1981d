import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { createServices } from './services/createServices';

/** Registers the root component. `createAdapters` receives the native side's initial props. */
export function registerApp(createAdapters) {
  function Root(initialProps) {
    const [services] = useState(() => createServices(createAdapters(initialProps)));
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
