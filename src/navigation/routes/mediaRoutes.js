import { withDraftEditor } from '../../screens/formFill/withDraftEditor';
import { DraftMediaViewerScreen } from '../../screens/media/DraftMediaViewerScreen';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';
import { PhotoAnnotationScreen } from '../../screens/media/PhotoAnnotationScreen';

// The back swipe would compete with panning and drawing.
const options = { gestureEnabled: false, animation: 'fade' };

export const mediaRoutes = [
  { name: 'MediaViewer', component: MediaViewerScreen, options },
  { name: 'DraftMediaViewer', component: withDraftEditor(DraftMediaViewerScreen), options },
  { name: 'PhotoAnnotation', component: withDraftEditor(PhotoAnnotationScreen), options },
];
