import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createFileSystem } from './fileSystem';
import { createMediaPicker } from './mediaPicker';
import { createPermissions } from './permissions';
import { VideoPlayer } from './VideoPlayer';

export function createNativeMediaAdapters() {
  return {
    permissions: createPermissions(),
    fileSystem: createFileSystem(),
    mediaPicker: createMediaPicker(),
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    VideoPlayer,
  };
}
