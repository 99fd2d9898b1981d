export * from './instance.js';
export * from './parseInstanceAddress.js';
