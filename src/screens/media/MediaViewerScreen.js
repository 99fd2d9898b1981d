import { MediaViewer } from './MediaViewer';

/** The read-only viewer. The route's params are the props of MediaViewer. */
export function MediaViewerScreen({ route }) {
  return <MediaViewer {...route.params} />;
}
