import { withDraftEditor } from '../../screens/formFill/withDraftEditor';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { SignatureScreen } from '../../screens/signature/SignatureScreen';

export const reviewRoutes = [
  { name: 'Review', component: withDraftEditor(ReviewScreen) },
  // The back swipe would compete with signing.
  {
    name: 'Signature',
    component: withDraftEditor(SignatureScreen),
    options: { gestureEnabled: false },
  },
];
