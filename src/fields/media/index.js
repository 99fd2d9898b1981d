import { CAMERA_ICONS, MediaGridEditor } from './MediaGridEditor';
import { VoiceEditor } from './VoiceEditor';

export const mediaFieldTypes = {
  photo: { icon: CAMERA_ICONS.photo, Editor: MediaGridEditor },
  video: { icon: CAMERA_ICONS.video, Editor: MediaGridEditor },
  voice: { icon: 'mic-outline', Editor: VoiceEditor },
};
