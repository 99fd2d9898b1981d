import { withDraftEditor } from '../../screens/formFill/withDraftEditor';
import { withVisibleField } from '../../screens/formFill/withVisibleField';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { ReceiptsScreen } from '../../screens/sent/ReceiptsScreen';
import { SentResponseScreen } from '../../screens/sent/SentResponseScreen';
import { SentScreen } from '../../screens/sent/SentScreen';
import { SignatureScreen } from '../../screens/signature/SignatureScreen';

export const reviewRoutes = [
  { name: 'Review', component: withDraftEditor(ReviewScreen) },
  // The back swipe would compete with signing.
  {
    name: 'Signature',
    component: withDraftEditor(withVisibleField(SignatureScreen)),
    options: { gestureEnabled: false },
  },
  { name: 'Sent', component: SentScreen },
  { name: 'SentResponse', component: SentResponseScreen },
  { name: 'Receipts', component: ReceiptsScreen },
];
