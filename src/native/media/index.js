import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createFileSystem } from './fileSystem';
import { createMediaPicker } from './mediaPicker';
import { createPermissions } from './permissions';
import { VideoFrame, VideoPlayer } from './videoViews';

export function createNativeMediaAdapters() {
  return {
    permissions: createPermissions(),
    fileSystem: createFileSystem(),
    mediaPicker: createMediaPicker(),
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    VideoPlayer,
    VideoFrame,
  };
}
