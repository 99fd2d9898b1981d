import { ScannerScreen } from '../../screens/scanner/ScannerScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';

export const homeRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Scanner', component: ScannerScreen },
];
