export {
  ANNOTATION_COLORS,
  MAX_ANNOTATION_COUNT,
  createAnnotation,
  getAnnotationPaths,
} from './annotations.js';
export * from './localProperties.js';
export * from './mediaFormats.js';
export { MAX_CAPTION_LENGTH, sha256Schema } from './mediaValueTypes.js';
export * from './waveform.js';
