import { AreaEditor } from './AreaEditor';
import { PositionEditor } from './PositionEditor';

export const locationFieldTypes = {
  gps: { icon: 'navigate-outline', Editor: PositionEditor },
  area: { icon: 'map-outline', Editor: AreaEditor, errorNamespace: 'location' },
};
