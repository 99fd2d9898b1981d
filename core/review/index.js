export * from './answerSections.js';
export * from './strokes.js';
