import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { simulateFontScale } from './simulateFontScale';

/** URL parameters: `link` is the link that launches the app; `fontScale` is the OS text size. */
export async function startApp(rootElement) {
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('fontScale')) {
    simulateFontScale(Number(parameters.get('fontScale')));
  }
  // A phone has its fonts before the first frame, and also while offline.
  await Promise.all([...document.fonts].map(font => font.load()));

  const services = createServices(createBrowserAdapters({ initialUrl: parameters.get('link') }));

  async function startServices() {
    await services.start();
    // For the browser console, end-to-end fixtures and benchmarks.
    window.services = services;
  }

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: rootElement,
    initialProps: { services: { ...services, start: startServices } },
  });
}
