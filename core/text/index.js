export * from './dates.js';
export * from './languages.js';
export * from './numbers.js';
export * from './search.js';
