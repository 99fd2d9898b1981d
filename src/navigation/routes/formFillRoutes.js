import { FormFillScreen } from '../../screens/formFill/FormFillScreen';
import { TableRowScreen } from '../../screens/formFill/TableRowScreen';
import { withDraftEditor } from '../../screens/formFill/withDraftEditor';

export const formFillRoutes = [
  { name: 'FormFill', component: withDraftEditor(FormFillScreen) },
  { name: 'TableRow', component: withDraftEditor(TableRowScreen) },
];
