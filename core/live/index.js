export * from './sessionCode.js';
