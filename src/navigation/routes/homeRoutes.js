import { ConfirmationScreen } from '../../screens/confirmation/ConfirmationScreen';
import { FormListScreen } from '../../screens/formList/FormListScreen';
import { PublicFormScreen } from '../../screens/publicForm/PublicFormScreen';
import { ScannerScreen } from '../../screens/scanner/ScannerScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';

export const homeRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'FormList', component: FormListScreen },
  { name: 'Confirmation', component: ConfirmationScreen },
  { name: 'Scanner', component: ScannerScreen },
  { name: 'PublicForm', component: PublicFormScreen },
];
