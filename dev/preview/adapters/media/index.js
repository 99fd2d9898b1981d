import { createBrowserAudioPlayer, createBrowserAudioRecorder } from './browserAudio';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserMediaPicker } from './browserMediaPicker';
import { createBrowserPermissions } from './browserPermissions';
import { VideoPlayer, createVideoThumbnail } from './browserVideo';

export function createBrowserMediaAdapters() {
  return {
    permissions: createBrowserPermissions(),
    fileSystem: createBrowserFileSystem(),
    mediaPicker: createBrowserMediaPicker(),
    audioRecorder: createBrowserAudioRecorder(),
    audioPlayer: createBrowserAudioPlayer(),
    createVideoThumbnail,
    VideoPlayer,
  };
}
