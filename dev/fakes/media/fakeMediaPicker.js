import { createFakeMediaContent } from './fakeMediaContent.js';

const DEFAULT_FILES = {
  photo: { mime: 'image/jpeg', width: 2500, height: 1875 },
  video: { mime: 'video/mp4', durationMs: 12000 },
};

/** Returns one new file per pick, unless a test has called `setNextResult`. */
export function createFakeMediaPicker(fileSystem) {
  let nextResult = null;
  let orphanedCapture = null;

  function createCapture(mediaType, { content, ...overrides } = {}) {
    const file = { ...DEFAULT_FILES[mediaType], ...overrides };
    const uri = fileSystem.createCacheFile(content ?? createFakeMediaContent(file.mime));
    return { ...file, uri };
  }

  return {
    async pickMedia({ mediaType }) {
      const result = nextResult ?? [{}];
      nextResult = null;
      if (!Array.isArray(result)) {
        throw result;
      }
      return result.map(overrides => createCapture(mediaType, overrides));
    },

    findCameraFile: async () => orphanedCapture?.uri,
    loadCameraFile: async () => orphanedCapture,

    async deletePickerFiles(keptPaths) {
      if (!keptPaths.includes(orphanedCapture?.uri)) {
        orphanedCapture = null;
      }
    },

    /** Writes a file as the camera app does after the app's process has ended. */
    writeOrphanedCapture(mediaType) {
      orphanedCapture = createCapture(mediaType);
    },

    /** `result` is an error, or per file the properties (or `content`) that differ from the default. */
    setNextResult(result) {
      nextResult = result;
    },
  };
}
