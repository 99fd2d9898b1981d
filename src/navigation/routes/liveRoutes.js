import { withDraftEditor } from '../../screens/formFill/withDraftEditor';
import { JoinSessionScreen } from '../../screens/live/JoinSessionScreen';
import { SessionEndedScreen } from '../../screens/live/SessionEndedScreen';
import { SessionHostScreen } from '../../screens/live/SessionHostScreen';

export const liveRoutes = [
  { name: 'JoinSession', component: JoinSessionScreen },
  { name: 'SessionHost', component: withDraftEditor(SessionHostScreen) },
  { name: 'SessionEnded', component: SessionEndedScreen },
];
