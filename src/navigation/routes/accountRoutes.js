import { InstanceEntryScreen } from '../../screens/account/InstanceEntryScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const accountRoutes = [
  { name: 'InstanceEntry', component: InstanceEntryScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Settings', component: SettingsScreen },
];
