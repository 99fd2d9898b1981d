import { withDraftEditor } from '../../screens/formFill/withDraftEditor';
import { AreaMapScreen } from '../../screens/location/AreaMapScreen';

// The back swipe would compete with panning the map.
export const locationRoutes = [
  {
    name: 'AreaMap',
    component: withDraftEditor(AreaMapScreen),
    options: { gestureEnabled: false },
  },
];
