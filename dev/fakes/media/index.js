import { createFakeAudioPlayer, createFakeAudioRecorder } from './fakeAudio.js';
import { createFakeFileSystem } from './fakeFileSystem.js';
import { createFakeMediaPicker } from './fakeMediaPicker.js';
import { createFakePermissions } from './fakePermissions.js';

export function createFakeMediaAdapters() {
  const fileSystem = createFakeFileSystem();
  return {
    permissions: createFakePermissions(),
    fileSystem,
    mediaPicker: createFakeMediaPicker(fileSystem),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    audioPlayer: createFakeAudioPlayer(),
    VideoPlayer: () => null,
  };
}
