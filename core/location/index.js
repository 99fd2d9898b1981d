export * from './locationValueTypes.js';
export * from './polygon.js';
export * from './region.js';
