import { showDesktopPage } from './desktop/showDesktopPage';
import { startApp } from './startApp';

const rootElement = document.getElementById('root');

if (matchMedia('(min-width: 900px) and (min-height: 560px)').matches) {
  showDesktopPage(rootElement);
} else {
  startApp(rootElement);
}
