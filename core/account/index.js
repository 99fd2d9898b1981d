export * from './instance.js';
export * from './parseInstanceAddress.js';
export * from './principal.js';
