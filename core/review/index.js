export * from './answerSections.js';
export * from './chosenListItems.js';
export * from './strokes.js';
