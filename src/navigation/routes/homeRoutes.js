import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';

export const homeRoutes = [{ name: 'Welcome', component: WelcomeScreen }];
