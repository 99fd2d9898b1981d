import { createBrowserAudioPlayer, createBrowserAudioRecorder } from './browserAudio';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserMediaPicker } from './browserMediaPicker';
import { createBrowserPermissions } from './browserPermissions';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

export function createBrowserMediaAdapters() {
  return {
    permissions: createBrowserPermissions(),
    fileSystem: createBrowserFileSystem(),
    mediaPicker: createBrowserMediaPicker(),
    audioRecorder: createBrowserAudioRecorder(),
    audioPlayer: createBrowserAudioPlayer(),
    VideoPlayer: BrowserVideoPlayer,
  };
}
