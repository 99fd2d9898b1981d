import { InstanceEntryScreen } from '../screens/account/InstanceEntryScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { ConfirmationScreen } from '../screens/confirmation/ConfirmationScreen';
import { FormFillScreen } from '../screens/formFill/FormFillScreen';
import { withDraftEditor } from '../screens/formFill/withDraftEditor';
import { withVisibleField } from '../screens/formFill/withVisibleField';
import { FormListScreen } from '../screens/formList/FormListScreen';
import { JoinSessionScreen } from '../screens/live/JoinSessionScreen';
import { SessionEndedScreen } from '../screens/live/SessionEndedScreen';
import { SessionHostScreen } from '../screens/live/SessionHostScreen';
import { AreaMapScreen } from '../screens/location/AreaMapScreen';
import { DraftMediaViewerScreen } from '../screens/media/DraftMediaViewerScreen';
import { MediaViewerScreen } from '../screens/media/MediaViewerScreen';
import { PhotoAnnotationScreen } from '../screens/media/PhotoAnnotationScreen';
import { PublicFormScreen } from '../screens/publicForm/PublicFormScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { ReceiptsScreen } from '../screens/sent/ReceiptsScreen';
import { SentResponseScreen } from '../screens/sent/SentResponseScreen';
import { SentScreen } from '../screens/sent/SentScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignatureScreen } from '../screens/signature/SignatureScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';

// The back swipe would compete with panning, drawing and signing.
const CANVAS_OPTIONS = { gestureEnabled: false };
const MEDIA_OPTIONS = { ...CANVAS_OPTIONS, animation: 'fade' };

const ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'InstanceEntry', component: InstanceEntryScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'FormList', component: FormListScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Scanner', component: ScannerScreen },
  { name: 'PublicForm', component: PublicFormScreen },

  { name: 'FormFill', component: withDraftEditor(FormFillScreen) },
  { name: 'Review', component: withDraftEditor(ReviewScreen) },
  {
    name: 'AreaMap',
    component: withDraftEditor(withVisibleField(AreaMapScreen)),
    options: CANVAS_OPTIONS,
  },
  {
    name: 'Signature',
    component: withDraftEditor(withVisibleField(SignatureScreen)),
    options: CANVAS_OPTIONS,
  },

  { name: 'MediaViewer', component: MediaViewerScreen, options: MEDIA_OPTIONS },
  {
    name: 'DraftMediaViewer',
    component: withDraftEditor(DraftMediaViewerScreen),
    options: MEDIA_OPTIONS,
  },
  {
    name: 'PhotoAnnotation',
    component: withDraftEditor(PhotoAnnotationScreen),
    options: MEDIA_OPTIONS,
  },

  { name: 'JoinSession', component: JoinSessionScreen },
  { name: 'SessionHost', component: withDraftEditor(SessionHostScreen) },
  { name: 'SessionEnded', component: SessionEndedScreen },

  { name: 'Confirmation', component: ConfirmationScreen },
  { name: 'Sent', component: SentScreen },
  { name: 'SentResponse', component: SentResponseScreen },
  { name: 'Receipts', component: ReceiptsScreen },
];

const SIGNED_IN_ROUTE_NAMES = ['FormList', 'Sent', 'SentResponse', 'Settings'];
const SIGNED_OUT_ROUTE_NAMES = ['Welcome', 'InstanceEntry', 'SignIn'];

/** The navigation state that each account status starts with. */
export const INITIAL_STATES = {
  signedIn: { routes: [{ name: 'FormList' }] },
  expired: { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] },
  signedOut: { routes: [{ name: 'Welcome' }] },
};

/** Returns the routes that are reachable with `accountStatus`. */
export function getRoutes(accountStatus) {
  const hiddenNames = accountStatus === 'signedIn' ? SIGNED_OUT_ROUTE_NAMES : SIGNED_IN_ROUTE_NAMES;
  return ROUTES.filter(route => !hiddenNames.includes(route.name));
}
