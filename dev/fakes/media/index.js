import { createFakeAudioPlayer, createFakeAudioRecorder } from './fakeAudio.js';
import { createFakeFileSystem } from './fakeFileSystem.js';
import { createFakeMediaPicker } from './fakeMediaPicker.js';
import { createFakeMediaStore } from './fakeMediaStore.js';
import { createFakePermissions } from './fakePermissions.js';

export function createFakeMediaAdapters() {
  const fileSystem = createFakeFileSystem();
  const mediaStore = createFakeMediaStore({ fileSystem });
  return {
    permissions: createFakePermissions(),
    fileSystem,
    mediaStore,
    mediaPicker: createFakeMediaPicker(fileSystem),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    audioPlayer: createFakeAudioPlayer(),
    VideoPlayer: () => null,
  };
}
