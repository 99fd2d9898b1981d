import { withDraftEditor } from '../../screens/formFill/withDraftEditor';
import { withVisibleField } from '../../screens/formFill/withVisibleField';
import { AreaMapScreen } from '../../screens/location/AreaMapScreen';

// The back swipe would compete with panning the map.
export const locationRoutes = [
  {
    name: 'AreaMap',
    component: withDraftEditor(withVisibleField(AreaMapScreen)),
    options: { gestureEnabled: false },
  },
];
